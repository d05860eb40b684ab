use serde_json::{Value, json};
use uuid::Uuid;

use super::{EMAIL, TestApp, TestDevice};

impl TestDevice<'_> {
    /// The change is based on this device's last pull.
    pub fn create_change(&self, table: &str, record: &Value) -> Value {
        json!({
            "changeId": Uuid::new_v4(),
            "table": table,
            "op": if record["deleted"] == true { "delete" } else { "upsert" },
            "baseCursor": *self.cursor.borrow(),
            "record": record,
        })
    }

    pub async fn push_changes(&self, changes: &[Value]) -> Vec<Value> {
        let response = self
            .post("/sync/push")
            .json(&json!({ "changes": changes }))
            .await;
        response.assert_status_ok();
        response.json::<Value>()["results"]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn push_records(&self, records: &[(&str, &Value)]) -> Vec<Value> {
        let changes = records
            .iter()
            .map(|(table, record)| self.create_change(table, record));
        self.push_changes(&changes.collect::<Vec<_>>()).await
    }

    pub async fn push_record(&self, table: &str, record: &Value) -> Value {
        self.push_records(&[(table, record)]).await.remove(0)
    }

    /// Pulls one page and advances this device's cursor.
    pub async fn pull_page(&self, limit: u32) -> Value {
        let parameters = [
            ("limit", Some(limit.to_string())),
            ("since", self.cursor.take()),
        ];
        let response = self.get("/sync/pull").add_query_params(parameters).await;
        response.assert_status_ok();
        let page: Value = response.json();
        self.cursor
            .replace(page["cursor"].as_str().map(str::to_owned));
        page
    }

    pub async fn pull_changes(&self) -> Vec<Value> {
        self.pull_page(1000).await["changes"]
            .as_array()
            .unwrap()
            .clone()
    }

    /// Returns the records that a new device would restore. A purged record is null.
    pub async fn get_records(&self) -> Vec<Value> {
        let page: Value = self.get("/sync/pull").await.json();
        collect_members(page["changes"].as_array().unwrap(), "record")
    }
}

impl TestApp {
    /// Signs in two devices of one account. Both have pulled `records`.
    pub async fn sign_in_two_devices(
        &self,
        records: &[(&str, &Value)],
    ) -> (TestDevice<'_>, TestDevice<'_>) {
        let (phone, tablet) = (self.sign_in(EMAIL).await, self.sign_in(EMAIL).await);
        phone
            .push_records(records)
            .await
            .iter()
            .for_each(assert_applied);
        phone.pull_changes().await;
        tablet.pull_changes().await;
        (phone, tablet)
    }
}

pub fn collect_members(objects: &[Value], name: &str) -> Vec<Value> {
    objects.iter().map(|object| object[name].clone()).collect()
}

#[track_caller]
pub fn assert_applied(result: &Value) {
    assert_eq!(result["status"], "applied", "{result}");
}

#[track_caller]
pub fn assert_superseded(result: &Value, expected_winner: &Value) {
    assert_eq!(result["status"], "superseded", "{result}");
    assert_eq!(&result["winningChange"]["record"], expected_winner);
}

#[track_caller]
pub fn assert_invalid(result: &Value, expected_text: &str) {
    assert_eq!(result["error"]["code"], "invalid_record", "{result}");
    let message = result["error"]["message"].as_str().unwrap();
    assert!(message.contains(expected_text), "{message}");
}
