//! The account row, which owns every other row of a user.

pub mod routes;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    email: String,
    #[schema(required)]
    display_name: Option<String>,
    created_at: DateTime<Utc>,
}

pub async fn find_or_create_account(pool: &PgPool, email: &str) -> sqlx::Result<User> {
    // DO NOTHING would return no row for an existing account.
    sqlx::query_as!(
        User,
        "INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET display_name = accounts.display_name
         RETURNING id, email, display_name, created_at",
        email,
    )
    .fetch_one(pool)
    .await
}
