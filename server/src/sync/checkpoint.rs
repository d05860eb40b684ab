//! Detects that the database has lost history on which a device relies, as after a restore from a
//! backup.
//!
//! A checkpoint's row commits with or after the versions that it covers, so a backup that has the
//! row has those versions. Only its own session advances a row, and only after passing the check, so
//! the pushes of other devices cannot hide a loss.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Cursor;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};

const SEPARATOR: char = '_';

/// An opaque token that covers every version that the account had when it was issued.
#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(into = "String", try_from = "String")]
pub struct Checkpoint {
    session_id: Uuid,
    pub cursor: Cursor,
}

impl From<Checkpoint> for String {
    fn from(Checkpoint { session_id, cursor }: Checkpoint) -> Self {
        format!("{session_id}{SEPARATOR}{}", Self::from(cursor))
    }
}

impl TryFrom<String> for Checkpoint {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        const REASON: &str = "must be the checkpoint of a push or pull response";
        let (session_id, cursor) = text.split_once(SEPARATOR).ok_or(REASON)?;
        Ok(Self {
            session_id: session_id.parse().or(Err(REASON))?,
            cursor: cursor.to_owned().try_into().or(Err(REASON))?,
        })
    }
}

/// Issues a checkpoint at the account's latest cursor. Call it after the transaction's reads and
/// writes. Fails with `HistoryLost` if this database did not issue `previous_checkpoint`.
pub async fn renew_checkpoint(
    connection: &mut PgConnection,
    session: Session,
    previous_checkpoint: Option<Checkpoint>,
) -> ApiResult<Checkpoint> {
    // NOT EXISTS keeps a pull read-only while the account's cursor is unchanged.
    let account = sqlx::query!(
        r#"WITH account AS (
               SELECT cursor, $3::uuid IS NULL OR EXISTS (
                   SELECT FROM checkpoints WHERE account_id = $1 AND session_id = $3 AND cursor >= $4
               ) AS has_history
               FROM accounts WHERE id = $1
           ), renewed AS (
               INSERT INTO checkpoints (account_id, session_id, cursor)
               SELECT $1, $2, cursor FROM account
               WHERE has_history AND NOT EXISTS (
                   SELECT FROM checkpoints
                   WHERE account_id = $1 AND session_id = $2 AND cursor >= account.cursor
               )
               ON CONFLICT (account_id, session_id) DO UPDATE
               SET cursor = greatest(checkpoints.cursor, excluded.cursor)
           )
           SELECT cursor AS "cursor: Cursor", has_history AS "has_history!" FROM account"#,
        session.account_id,
        session.id,
        previous_checkpoint.map(|checkpoint| checkpoint.session_id),
        previous_checkpoint.map(|checkpoint| checkpoint.cursor) as Option<Cursor>,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    if !account.has_history {
        return Err(ApiError::HistoryLost);
    }
    Ok(Checkpoint {
        session_id: session.id,
        cursor: account.cursor,
    })
}
