use anyhow::Context;
use askama::Template;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;

use super::{Receipt, find_receipt};
use crate::error::ApiResult;
use crate::extract::{Path, Query};
use crate::records::{RecordTable, is_sha256};
use crate::state::AppState;

const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";
const DIGEST_GROUP_LENGTH: usize = 8;

enum Lookup {
    Empty,
    Malformed,
    Found(Receipt),
    NotFound,
    Unavailable,
}

#[derive(Template)]
#[template(path = "verify.html")]
struct VerifyPage {
    digest: String,
    lookup: Lookup,
    /// The URL of `/verify` relative to the page, which also holds behind a path prefix.
    form_url: &'static str,
}

impl VerifyPage {
    fn split_digest(&self) -> Vec<String> {
        let characters: Vec<char> = self.digest.chars().collect();
        characters
            .chunks(DIGEST_GROUP_LENGTH)
            .map(String::from_iter)
            .collect()
    }

    fn get_record_kind(receipt: &Receipt) -> &'static str {
        match receipt.record_table {
            RecordTable::Plans => "Final burn plan",
            RecordTable::Audits => "Site complexity audit",
            RecordTable::Burns => "Completed burn",
            _ => "Record",
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct VerifyParameters {
    /// The digest to look up.
    fingerprint: Option<String>,
}

/// Shows the record kind and the receipt time of a digest.
#[utoipa::path(
    get,
    path = "/verify/{digest}",
    tag = "receipts",
    params(("digest" = String, Path, description = "Case, spaces and hyphens are ignored.")),
    responses(
        (status = 200, description = "The receipt.", content_type = "text/html"),
        (status = 404, description = "The digest has no receipt.", content_type = "text/html"),
    ),
)]
pub async fn show_receipt(
    State(state): State<AppState>,
    Path(text): Path<String>,
) -> ApiResult<Response> {
    render_page(&state.pool, &text, "../verify").await
}

/// Shows a form for typing a digest from paper, and its result.
#[utoipa::path(
    get,
    path = "/verify",
    tag = "receipts",
    params(VerifyParameters),
    responses(
        (status = 200, description = "The form or the receipt.", content_type = "text/html"),
        (status = 404, description = "The digest has no receipt.", content_type = "text/html"),
    ),
)]
pub async fn show_receipt_form(
    State(state): State<AppState>,
    Query(VerifyParameters { fingerprint }): Query<VerifyParameters>,
) -> ApiResult<Response> {
    render_page(&state.pool, &fingerprint.unwrap_or_default(), "verify").await
}

async fn render_page(pool: &PgPool, text: &str, form_url: &'static str) -> ApiResult<Response> {
    let is_separator = |character: char| character.is_whitespace() || character == '-';
    let digest = text.replace(is_separator, "").to_lowercase();
    let lookup = look_up_digest(pool, &digest).await;
    let status = match lookup {
        Lookup::Empty | Lookup::Found(_) => StatusCode::OK,
        Lookup::Malformed | Lookup::NotFound => StatusCode::NOT_FOUND,
        Lookup::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
    };
    let page = VerifyPage {
        digest,
        lookup,
        form_url,
    };
    let html = page.render().context("cannot render verify.html")?;
    let headers = [(header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY)];
    Ok((status, headers, Html(html)).into_response())
}

async fn look_up_digest(pool: &PgPool, digest: &str) -> Lookup {
    if digest.is_empty() {
        return Lookup::Empty;
    }
    if !is_sha256(digest) {
        return Lookup::Malformed;
    }
    match find_receipt(pool, digest).await {
        Ok(receipt) => receipt.map_or(Lookup::NotFound, Lookup::Found),
        Err(error) => {
            tracing::error!(%error, "cannot read a receipt");
            Lookup::Unavailable
        }
    }
}
