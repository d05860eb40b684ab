use axum::Router;
use axum::extract::DefaultBodyLimit;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use crate::error::ApiError;
use crate::middleware::apply_middleware;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(info(title = "Emberlog API"))]
struct ApiDocument;

fn register_routes() -> OpenApiRouter<AppState> {
    let push_body_limit = DefaultBodyLimit::max(crate::sync::push::MAX_PUSH_BODY_BYTES);
    let upload_body_limit = DefaultBodyLimit::max(crate::photos::MAX_UPLOAD_BODY_BYTES);
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        // Public routes.
        .routes(routes!(crate::health::check_health))
        .routes(routes!(crate::auth::routes::request_code))
        .routes(routes!(crate::auth::routes::verify_code))
        .routes(routes!(crate::weather::routes::get_weather_observation))
        .routes(routes!(crate::weather::routes::get_weather_forecast))
        .routes(routes!(crate::weather::routes::get_fire_alerts))
        .routes(routes!(crate::receipts::routes::show_receipt))
        .routes(routes!(crate::receipts::routes::show_receipt_form))
        // The socket authenticates with its first message.
        .routes(routes!(crate::sync::events::open_event_socket))
        // Routes whose handler extracts a `Session`.
        .routes(routes!(crate::auth::routes::sign_out))
        .routes(routes!(crate::account::routes::delete_account))
        .routes(routes!(crate::sync::push::push_changes).layer(push_body_limit))
        .routes(routes!(crate::sync::pull::pull_changes))
        .routes(routes!(crate::photos::routes::upload_photo).layer(upload_body_limit))
        .routes(routes!(crate::photos::routes::list_photos))
        .routes(routes!(crate::photos::routes::download_photo))
        .routes(routes!(crate::identify::routes::identify_species))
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
