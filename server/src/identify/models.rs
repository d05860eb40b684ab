use std::collections::HashMap;
use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex, PoisonError};

use image::RgbImage;

use super::float_graph::FloatGraph;
use super::labels::Labels;
use super::manifest::get_model_files;
use super::{SpeciesCategory, SpeciesClassifier, SpeciesSuggestion};
use crate::error::{ApiError, ApiResult};

/// The classifier and the labels of one category.
pub struct SpeciesModel {
    graph: FloatGraph,
    labels: Labels,
}

impl SpeciesModel {
    /// Fails if a file is missing or does not have its pinned SHA-256.
    pub fn from_directory(directory: &Path, category: SpeciesCategory) -> anyhow::Result<Self> {
        let files = get_model_files(category)?;
        let label_text = String::from_utf8(files.labels.read_verified_bytes(directory)?)?;
        Ok(Self {
            labels: label_text.parse()?,
            graph: FloatGraph::from_tflite(&files.model.read_verified_bytes(directory)?)?,
        })
    }

    /// Returns the softmax output, indexed by class.
    pub fn calculate_scores(&self, image: &RgbImage) -> anyhow::Result<Vec<f32>> {
        self.graph.run_inference(image)
    }
}

/// Loads each model of `SPECIES_MODEL_DIR` on first use. The next request retries a failed load.
pub struct ModelClassifier {
    directory: Option<PathBuf>,
    loaded_models: Mutex<HashMap<SpeciesCategory, Arc<SpeciesModel>>>,
}

impl ModelClassifier {
    pub fn new(directory: Option<PathBuf>) -> Self {
        Self {
            directory,
            loaded_models: Mutex::default(),
        }
    }

    fn get_model(&self, category: SpeciesCategory) -> ApiResult<Arc<SpeciesModel>> {
        let directory = self.directory.as_ref().ok_or(ApiError::ModelUnavailable)?;
        // The lock is held during a load, so that concurrent requests load a model only once.
        let mut models = self
            .loaded_models
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        if let Some(model) = models.get(&category) {
            return Ok(model.clone());
        }
        let model = SpeciesModel::from_directory(directory, category).map_err(|error| {
            tracing::error!("cannot load the {category:?} model: {error:#}");
            ApiError::ModelUnavailable
        })?;
        Ok(models.entry(category).or_insert(Arc::new(model)).clone())
    }
}

impl SpeciesClassifier for ModelClassifier {
    fn classify_image(
        &self,
        category: SpeciesCategory,
        image: &RgbImage,
    ) -> ApiResult<Vec<SpeciesSuggestion>> {
        let model = self.get_model(category)?;
        Ok(model.labels.rank_species(&model.calculate_scores(image)?))
    }
}
