use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

/// A position in an account's history: server time in RFC 3339, with microseconds.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(into = "String", try_from = "String")]
#[sqlx(transparent)]
pub struct Cursor(DateTime<Utc>);

impl Cursor {
    /// Precedes every version.
    pub const START: Self = Self(DateTime::UNIX_EPOCH);

    pub fn increment(&mut self) {
        self.0 += TimeDelta::microseconds(1);
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        cursor.0.to_rfc3339_opts(SecondsFormat::Micros, true)
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match DateTime::parse_from_rfc3339(&text) {
            Ok(time) => Ok(Self(time.to_utc())),
            Err(_) => Err("must be an RFC 3339 timestamp"),
        }
    }
}

/// Serializes the writers of an account until the transaction ends, so that versions commit in
/// cursor order. Returns the cursor after which new versions start, or `None` if the account does
/// not exist.
pub async fn lock_account(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<Cursor>> {
    sqlx::query_scalar!(
        r#"SELECT greatest(cursor, clock_timestamp()) AS "cursor!: Cursor"
           FROM accounts WHERE id = $1 FOR NO KEY UPDATE"#,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn store_cursor(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts SET cursor = $2 WHERE id = $1",
        account_id,
        cursor as Cursor,
    )
    .execute(connection)
    .await?;
    Ok(())
}
