use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;

use super::schemas::{
    Audit, Burn, LogEntry, Photo, Plan, SpeciesEntry, Tree, Unit, WaterObservation,
};
use super::validation::{ValidationError, check_schema};

macro_rules! define_tables {
    ($($table:ident: $schema:ident,)+) => {
        #[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, sqlx::Type)]
        #[serde(rename_all = "camelCase")]
        #[sqlx(type_name = "record_table", rename_all = "camelCase")]
        pub enum RecordTable {
            $($table,)+
        }

        impl RecordTable {
            pub(super) fn check_record(self, record: &Value) -> Result<(), ValidationError> {
                match self {
                    $(Self::$table => check_schema::<$schema>(record),)+
                }
            }
        }

        /// A table name and a record of that table.
        #[derive(Serialize, ToSchema)]
        #[serde(tag = "table", content = "record", rename_all = "camelCase")]
        #[expect(dead_code, reason = "only describes raw JSON in the OpenAPI document")]
        pub enum TableRecord {
            $($table(Box<$schema>),)+
        }

        /// A table name and a record of that table, which is null after the purge.
        #[derive(Serialize, ToSchema)]
        #[serde(tag = "table", content = "record", rename_all = "camelCase")]
        #[expect(dead_code, reason = "only describes raw JSON in the OpenAPI document")]
        pub enum NullableTableRecord {
            $($table(Option<Box<$schema>>),)+
        }
    };
}

define_tables! {
    Units: Unit,
    Plans: Plan,
    Audits: Audit,
    Burns: Burn,
    LogEntries: LogEntry,
    Trees: Tree,
    WaterObservations: WaterObservation,
    SpeciesEntries: SpeciesEntry,
    Photos: Photo,
}
