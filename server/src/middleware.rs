use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::cors::{AllowOrigin, CorsLayer};
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::config::Config;
use crate::error::ApiError;

/// Long enough for a photo upload over a weak cellular connection.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);
/// Applies to every route that sets no limit of its own.
const DEFAULT_MAX_BODY_BYTES: usize = 16 * 1024;
/// A smaller response fits in one packet, so initializing an encoder would only add latency.
const MIN_COMPRESSED_BODY_BYTES: u64 = 1024;
const CORS_MAX_AGE: Duration = Duration::from_hours(2);

pub fn apply_middleware(router: Router, config: &Config) -> Router {
    let compression_layer = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BODY_BYTES)));
    let router = router
        .layer(DefaultBodyLimit::max(DEFAULT_MAX_BODY_BYTES))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::REQUEST_TIMEOUT,
            REQUEST_TIMEOUT,
        ))
        .layer(map_response(add_timeout_body))
        .layer(map_response(add_default_headers))
        .layer(compression_layer)
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span));
    match &config.cors_origin {
        Some(origin) => router.layer(create_cors_layer(origin.clone())),
        None => router,
    }
}

async fn add_timeout_body(response: Response) -> Response {
    match response.status() {
        StatusCode::REQUEST_TIMEOUT => ApiError::RequestTimeout.into_response(),
        _ => response,
    }
}

async fn add_default_headers(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    response
}

/// Logs the route pattern, because the URI may hold coordinates or a digest.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn create_cors_layer(origin: HeaderValue) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(AllowOrigin::exact(origin))
        .allow_methods([Method::GET, Method::POST, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}
