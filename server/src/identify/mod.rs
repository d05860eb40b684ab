//! Species identification with Google's iNaturalist MobileNet V2 classifiers.

mod float_graph;
mod labels;
mod manifest;
mod models;
mod preprocess;
pub(crate) mod routes;
mod service;
mod tflite_file;

pub use models::{ModelClassifier, SpeciesModel};
pub use preprocess::prepare_input_image;
pub use service::{IdentificationService, MAX_CONCURRENT_IDENTIFICATIONS};

use image::RgbImage;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpeciesCategory {
    #[default]
    Plant,
    Bird,
    Insect,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpeciesSuggestion {
    /// The common name, or the scientific name if the species has none.
    pub name: String,
    pub scientific_name: String,
    /// 0 to 1. Not comparable across categories.
    pub confidence: f64,
}

pub trait SpeciesClassifier: Send + Sync {
    /// Blocks the thread. `image` comes from `prepare_input_image`. The best suggestion is first.
    fn classify_image(
        &self,
        category: SpeciesCategory,
        image: &RgbImage,
    ) -> ApiResult<Vec<SpeciesSuggestion>>;
}
