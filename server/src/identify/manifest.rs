//! The pinned model files. `dev/server/speciesModels.ts` downloads from the same manifest.

use std::collections::HashMap;
use std::path::Path;

use anyhow::{Context, ensure};
use serde::Deserialize;
use sha2::{Digest, Sha256};

use super::SpeciesCategory;

#[derive(Deserialize)]
struct Manifest {
    categories: HashMap<SpeciesCategory, ModelFiles>,
}

#[derive(Deserialize)]
pub struct ModelFiles {
    pub model: PinnedFile,
    pub labels: PinnedFile,
}

#[derive(Deserialize)]
pub struct PinnedFile {
    name: String,
    sha256: String,
}

pub fn get_model_files(category: SpeciesCategory) -> anyhow::Result<ModelFiles> {
    let mut manifest: Manifest = serde_json::from_str(include_str!("../../species-models.json"))?;
    let files = manifest.categories.remove(&category);
    files.with_context(|| format!("species-models.json has no category {category:?}"))
}

impl PinnedFile {
    pub fn read_verified_bytes(&self, directory: &Path) -> anyhow::Result<Vec<u8>> {
        let path = directory.join(&self.name);
        let bytes = std::fs::read(&path).with_context(|| format!("cannot read {path:?}"))?;
        let sha256 = hex::encode(Sha256::digest(&bytes));
        ensure!(
            sha256 == self.sha256,
            "{path:?} has SHA-256 {sha256}; expected {}",
            self.sha256
        );
        Ok(bytes)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_a_file_with_another_checksum() {
        let directory = tempfile::tempdir().unwrap();
        let file = get_model_files(SpeciesCategory::Bird).unwrap().labels;
        std::fs::write(directory.path().join(&file.name), "0 background").unwrap();

        let error = file.read_verified_bytes(directory.path()).unwrap_err();

        assert!(
            error
                .to_string()
                .ends_with(&format!("expected {}", file.sha256))
        );
    }
}
