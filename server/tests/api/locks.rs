use serde_json::{Value, json};

use crate::support::records::{
    TIME_10, TIME_11, TIME_12, TIME_13, complete_burn, create_audit, create_burn, create_digest,
    create_draft, create_log_entry, create_photo, create_unit, delete_record, edit_record,
    edit_status, finalize_plan, merge_members,
};
use crate::support::sync_client::{
    assert_applied, assert_invalid, assert_superseded, collect_members,
};
use crate::support::{EMAIL, TestApp};

/// A table, a locked record and an edit that its lock forbids.
fn create_locked_records() -> [(&'static str, Value, Value); 6] {
    let unit = create_unit();
    let create_final_plan = || finalize_plan(&create_draft(&unit), TIME_10);
    [
        ("plans", create_final_plan(), json!({ "rxRhMin": 10 })),
        (
            "plans",
            edit_status(&create_final_plan(), TIME_10, "archived"),
            json!({ "fields": {} }),
        ),
        ("audits", create_audit(&unit), json!({ "notes": "Edited" })),
        (
            "logEntries",
            create_log_entry(&create_burn(&unit)),
            json!({ "text": "Edited" }),
        ),
        ("burns", create_burn(&unit), json!({ "startedAt": TIME_11 })),
        (
            "burns",
            complete_burn(&create_burn(&unit), TIME_10),
            json!({ "permitNumber": "7" }),
        ),
    ]
}

#[track_caller]
fn assert_lock_error<T: std::fmt::Debug>(result: sqlx::Result<T>) {
    let message = result.unwrap_err().to_string();
    assert!(message.contains("is locked"), "{message}");
}

#[tokio::test]
async fn edit_of_locked_content_is_superseded() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (table, record, edit) in create_locked_records() {
        phone.push_record(table, &record).await;
        let result = phone
            .push_record(table, &edit_record(&record, TIME_13, edit))
            .await;
        assert_superseded(&result, &record);
    }
}

#[tokio::test]
async fn deletion_of_a_locked_record_is_superseded() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (table, record, _) in create_locked_records() {
        phone.push_record(table, &record).await;
        let result = phone
            .push_record(table, &delete_record(&record, TIME_13))
            .await;
        assert_superseded(&result, &record);
    }
}

#[tokio::test]
async fn locked_record_cannot_arrive_deleted() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (table, record, _) in create_locked_records() {
        let result = phone
            .push_record(table, &delete_record(&record, TIME_13))
            .await;
        assert_invalid(&result, "deleted");
    }
}

#[tokio::test]
async fn plan_moves_between_final_and_archived_but_never_back_to_draft() {
    let app = TestApp::spawn().await;
    let plan = finalize_plan(&create_draft(&create_unit()), TIME_10);
    let (phone, _) = app.sign_in_two_devices(&[("plans", &plan)]).await;

    let results = phone
        .push_records(&[
            ("plans", &edit_status(&plan, TIME_11, "archived")),
            ("plans", &edit_status(&plan, TIME_12, "final")),
            ("plans", &edit_status(&plan, TIME_13, "draft")),
        ])
        .await;

    assert_eq!(
        collect_members(&results, "status"),
        ["applied", "applied", "superseded"]
    );
}

#[tokio::test]
async fn burn_accepts_its_permit_and_completion_fields() {
    let app = TestApp::spawn().await;
    let burn = create_burn(&create_unit());
    let (phone, _) = app.sign_in_two_devices(&[("burns", &burn)]).await;
    let members = json!({
        "managerName": "Test Manager", "certificationNumber": "1", "permitNumber": "2",
        "acresBurned": 35.5, "entryIds": [],
    });

    let completed_burn = merge_members(&complete_burn(&burn, TIME_11), members);

    assert_applied(&phone.push_record("burns", &completed_burn).await);
}

#[tokio::test]
async fn photo_record_can_be_deleted_but_not_edited() {
    let app = TestApp::spawn().await;
    let photo = create_photo(&create_unit());
    let (phone, _) = app.sign_in_two_devices(&[("photos", &photo)]).await;

    let edited_photo = edit_record(&photo, TIME_11, json!({ "sha256": create_digest() }));

    assert_superseded(&phone.push_record("photos", &edited_photo).await, &photo);
    assert_applied(
        &phone
            .push_record("photos", &delete_record(&photo, TIME_11))
            .await,
    );
}

#[tokio::test]
async fn trigger_refuses_an_edit_of_locked_content() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (table, record, edit) in create_locked_records() {
        phone.push_record(table, &record).await;
        let query = sqlx::query("UPDATE records SET content = content || $2 WHERE content = $1");
        assert_lock_error(query.bind(record).bind(edit).execute(&app.state.pool).await);
    }
}

#[tokio::test]
async fn triggers_refuse_every_other_change_to_a_final_plan_and_its_receipt() {
    let app = TestApp::spawn().await;
    let plan = finalize_plan(&create_draft(&create_unit()), TIME_10);
    app.sign_in(EMAIL).await.push_record("plans", &plan).await;

    for statement in [
        r#"UPDATE records SET content = content || '{"status": "draft"}'"#,
        "UPDATE records SET content = NULL",
        "UPDATE records SET deleted = true",
        "UPDATE records SET record_table = 'trees'",
        "UPDATE records SET unit_id = id",
        "DELETE FROM records",
        "DELETE FROM accounts",
        "TRUNCATE records",
        "UPDATE digest_receipts SET received_at = 'epoch'",
        "DELETE FROM digest_receipts",
    ] {
        assert_lock_error(sqlx::query(statement).execute(&app.state.pool).await);
    }
}
