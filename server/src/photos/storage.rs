use std::collections::HashSet;
use std::fs::File;
use std::io::{self, ErrorKind, Write};
use std::path::{Path, PathBuf};
use std::time::Duration;

use anyhow::Context;
use tempfile::NamedTempFile;
use tokio::fs;
use tokio::task::spawn_blocking;
use uuid::Uuid;

/// A temporary file of this age belongs to an upload that a crash interrupted.
const MAX_TEMPORARY_FILE_AGE: Duration = Duration::from_hours(1);

/// The files under `PHOTO_DIR`: `ACCOUNT_ID/PHOTO_ID.jpg`, and uploads in progress in `tmp/`.
pub struct PhotoStorage {
    root_directory: PathBuf,
    temporary_directory: PathBuf,
}

impl PhotoStorage {
    pub fn new(root_directory: &Path) -> anyhow::Result<Self> {
        let temporary_directory = root_directory.join("tmp");
        std::fs::create_dir_all(&temporary_directory)
            .and_then(|()| NamedTempFile::new_in(&temporary_directory))
            .with_context(|| format!("cannot write to PHOTO_DIR {}", root_directory.display()))?;
        Ok(Self {
            root_directory: root_directory.to_owned(),
            temporary_directory,
        })
    }

    /// Blocks until the bytes are on disk. Dropping the result removes the file.
    pub(super) fn write_temporary_file(&self, bytes: &[u8]) -> anyhow::Result<NamedTempFile> {
        let mut file = NamedTempFile::new_in(&self.temporary_directory)?;
        file.write_all(bytes)?;
        file.as_file().sync_all()?;
        Ok(file)
    }

    /// Renames `file` to its final path, and syncs the directories that lead to it.
    pub(super) async fn persist_file(
        &self,
        file: NamedTempFile,
        account_id: Uuid,
        photo_id: Uuid,
    ) -> anyhow::Result<()> {
        let root_directory = self.root_directory.clone();
        let account_directory = self.get_account_directory(account_id);
        let path = self.get_file_path(account_id, photo_id);
        spawn_blocking(move || {
            std::fs::create_dir_all(&account_directory)?;
            file.persist(path)?;
            File::open(account_directory)?.sync_all()?;
            File::open(root_directory)?.sync_all()
        })
        .await?
        .context("cannot store a photo file")
    }

    pub(super) async fn read_file(
        &self,
        account_id: Uuid,
        photo_id: Uuid,
    ) -> anyhow::Result<Option<Vec<u8>>> {
        ignore_not_found(fs::read(self.get_file_path(account_id, photo_id)).await)
            .context("cannot read a photo file")
    }

    /// Returns those of `photo_ids` that have a file.
    pub(super) async fn filter_stored_ids(
        &self,
        account_id: Uuid,
        mut photo_ids: Vec<Uuid>,
    ) -> anyhow::Result<Vec<Uuid>> {
        let directory = self.get_account_directory(account_id);
        let mut paths = HashSet::new();
        if let Some(mut entries) = ignore_not_found(fs::read_dir(directory).await)? {
            while let Some(entry) = entries.next_entry().await? {
                paths.insert(entry.path());
            }
        }
        photo_ids.retain(|&photo_id| paths.contains(&self.get_file_path(account_id, photo_id)));
        Ok(photo_ids)
    }

    pub(super) async fn remove_file(&self, account_id: Uuid, photo_id: Uuid) -> io::Result<()> {
        ignore_not_found(fs::remove_file(self.get_file_path(account_id, photo_id)).await)?;
        Ok(())
    }

    pub(super) async fn remove_directory(&self, account_id: Uuid) -> io::Result<()> {
        ignore_not_found(fs::remove_dir_all(self.get_account_directory(account_id)).await)?;
        Ok(())
    }

    pub(super) async fn remove_stale_temporary_files(&self) -> io::Result<()> {
        let mut entries = fs::read_dir(&self.temporary_directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            if let Some(metadata) = ignore_not_found(entry.metadata().await)?
                && metadata.modified()?.elapsed().unwrap_or_default() > MAX_TEMPORARY_FILE_AGE
            {
                ignore_not_found(fs::remove_file(entry.path()).await)?;
            }
        }
        Ok(())
    }

    fn get_account_directory(&self, account_id: Uuid) -> PathBuf {
        self.root_directory.join(account_id.to_string())
    }

    fn get_file_path(&self, account_id: Uuid, photo_id: Uuid) -> PathBuf {
        self.get_account_directory(account_id)
            .join(format!("{photo_id}.jpg"))
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}
