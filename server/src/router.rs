use axum::Router;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiError;
use crate::middleware::apply_middleware;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(info(title = "Emberlog API"))]
struct ApiDocument;

fn register_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        // Public routes.
        .routes(routes!(crate::health::check_health))
}

pub fn build_router(state: AppState) -> Router {
    let router = Router::from(register_routes())
        .fallback(async || ApiError::NotFound("route"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state.clone());
    apply_middleware(router, &state.config)
}

/// Builds the document that `openapi.json` holds.
pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = register_routes().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}
