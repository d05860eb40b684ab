use std::sync::Arc;

use anyhow::Context;
use rayon::{ThreadPool, ThreadPoolBuilder};
use tokio::sync::{Semaphore, oneshot};

use super::{SpeciesCategory, SpeciesClassifier, SpeciesSuggestion, prepare_input_image};
use crate::error::ApiResult;

/// Bounds the CPU and the memory that decoding and inference take from the other routes.
pub const MAX_CONCURRENT_IDENTIFICATIONS: usize = 2;

#[derive(Clone)]
pub struct IdentificationService {
    classifier: Arc<dyn SpeciesClassifier>,
    semaphore: Arc<Semaphore>,
    /// glibc retains freed buffers per thread, so Tokio's many blocking threads would multiply the
    /// resident memory.
    thread_pool: Arc<ThreadPool>,
}

impl IdentificationService {
    pub fn new(classifier: impl SpeciesClassifier + 'static) -> anyhow::Result<Self> {
        let thread_pool = ThreadPoolBuilder::new()
            .num_threads(MAX_CONCURRENT_IDENTIFICATIONS)
            // Without a handler, a panic in a task aborts the process.
            .panic_handler(drop)
            .build()?;
        Ok(Self {
            classifier: Arc::new(classifier),
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_IDENTIFICATIONS)),
            thread_pool: Arc::new(thread_pool),
        })
    }

    /// Awaits `read_jpeg` only once a thread is free, so a queued request holds no photo in memory.
    pub(super) async fn identify_photo(
        &self,
        category: SpeciesCategory,
        read_jpeg: impl Future<Output = ApiResult<Vec<u8>>>,
    ) -> ApiResult<Vec<SpeciesSuggestion>> {
        let permit = self.semaphore.clone().acquire_owned().await;
        let permit = permit.context("the identification semaphore is closed")?;
        let jpeg = read_jpeg.await?;

        let classifier = self.classifier.clone();
        let (sender, receiver) = oneshot::channel();
        self.thread_pool.spawn(move || {
            // The task owns the permit, because it continues if the client disconnects.
            let _permit = permit;
            let result = prepare_input_image(&jpeg)
                .and_then(|image| classifier.classify_image(category, &image));
            sender.send(result).ok();
        });
        receiver.await.context("the identification task panicked")?
    }
}
