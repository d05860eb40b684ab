//! One type per table. They mirror the app's schemas in `src/services/records/schemas/`, and
//! `test/fixtures/record-validation-cases.json` keeps the two in agreement.

mod audit;
mod burn;
mod kind_details;
mod log_entry;
mod photo;
mod plan;
mod prescription;
mod scalars;
mod stewardship;
mod unit;

pub use audit::Audit;
pub use burn::Burn;
pub use log_entry::LogEntry;
pub use photo::Photo;
pub use plan::Plan;
pub use prescription::Prescription;
pub use scalars::is_sha256;
pub use stewardship::{SpeciesEntry, Tree, WaterObservation};
pub use unit::Unit;

use serde::Serialize;
use serde::de::DeserializeOwned;

use super::ValidationError;

pub trait RecordSchema: Serialize + DeserializeOwned {
    /// Checks the rules that involve several fields. Deserializing checks each field by itself.
    fn check_consistency(&self) -> Result<(), ValidationError> {
        Ok(())
    }
}
