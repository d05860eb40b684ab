use sqlx::{Connection, PgConnection};

use crate::support::records::{create_audit, create_unit};
use crate::support::{EMAIL, TestApp, TestDatabase};

#[tokio::test]
async fn locked_record_of_the_initial_schema_is_pulled_after_the_upgrade() {
    let database = TestDatabase::create().await;
    let audit = create_audit(&create_unit());
    let mut connection = PgConnection::connect(&database.get_url()).await.unwrap();
    sqlx::migrate!().run_to(1, &mut connection).await.unwrap();
    sqlx::query(
        "WITH account AS (INSERT INTO accounts (email, cursor) VALUES ($1, now()) RETURNING id)
         INSERT INTO records (account_id, id, server_updated_at, record_table, content_length,
             deleted, unit_id, digest, content)
         SELECT id, ($2->>'id')::uuid, now(), 'audits', length($2::text), false,
             ($2->>'unitId')::uuid, $2->>'digest', $2
         FROM account",
    )
    .bind(EMAIL)
    .bind(&audit)
    .execute(&mut connection)
    .await
    .unwrap();

    let app = TestApp::spawn_with_config(|config| config.database_url = database.get_url()).await;

    assert_eq!(app.sign_in(EMAIL).await.get_records().await, [audit]);
}
