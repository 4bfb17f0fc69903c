//! The directory or S3 bucket that holds the photo files.

use std::sync::Arc;

use anyhow::{Context, bail};
use object_store::{
    GetResult, ObjectStore, ObjectStoreExt, local::LocalFileSystem, path::Path, prefix::PrefixStore,
};
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::Config;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PhotoSize {
    #[default]
    Full,
    Thumbnail,
}

#[derive(Clone)]
pub struct PhotoStore(Arc<dyn ObjectStore>);

impl PhotoStore {
    pub fn open(config: &Config) -> anyhow::Result<Self> {
        if config.storage_url.scheme() == "file" {
            return Ok(Self(Arc::new(open_directory(&config.storage_url)?)));
        }
        let (bucket, prefix) =
            object_store::parse_url_opts(&config.storage_url, config.storage_options.clone())
                .context("STORAGE_URL or an AWS_* variable is invalid")?;
        Ok(Self(Arc::new(PrefixStore::new(bucket, prefix))))
    }

    pub async fn put_file(
        &self,
        file_id: Uuid,
        size: PhotoSize,
        content: Vec<u8>,
    ) -> object_store::Result<()> {
        let path = build_path(file_id, size);
        self.0.put(&path, content.into()).await?;
        Ok(())
    }

    /// Returns `None` if the file was deleted.
    pub async fn get_file(
        &self,
        file_id: Uuid,
        size: PhotoSize,
    ) -> object_store::Result<Option<GetResult>> {
        ignore_not_found(self.0.get(&build_path(file_id, size)).await)
    }

    /// Deletes every size of `file_id`. Succeeds for a file that was never written.
    pub async fn delete_file(&self, file_id: Uuid) -> object_store::Result<()> {
        for size in [PhotoSize::Full, PhotoSize::Thumbnail] {
            ignore_not_found(self.0.delete(&build_path(file_id, size)).await)?;
        }
        Ok(())
    }
}

fn build_path(file_id: Uuid, size: PhotoSize) -> Path {
    match size {
        PhotoSize::Full => format!("photos/{file_id}.jpg"),
        PhotoSize::Thumbnail => format!("thumbnails/{file_id}.jpg"),
    }
    .into()
}

fn ignore_not_found<T>(result: object_store::Result<T>) -> object_store::Result<Option<T>> {
    match result {
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        result => result.map(Some),
    }
}

fn open_directory(storage_url: &Url) -> anyhow::Result<LocalFileSystem> {
    let Ok(directory) = storage_url.to_file_path() else {
        bail!("STORAGE_URL must name an absolute path, as in file:///var/lib/keepdear");
    };
    std::fs::create_dir_all(&directory)
        .with_context(|| format!("STORAGE_URL: cannot create {}", directory.display()))?;
    // Without fsync, a power failure can lose a file whose row is already marked as uploaded.
    Ok(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true))
}
