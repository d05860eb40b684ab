//! Replacements for axum's extractors that reject a request with the standard error body.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{ConnectInfo, FromRequest, FromRequestParts};
use axum::http::request::Parts;
use axum::http::{HeaderMap, HeaderName};
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

macro_rules! impl_from_rejection {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                Self::from_rejection(rejection.status(), rejection.body_text())
            }
        }
    )+};
}

impl_from_rejection!(
    JsonRejection,
    MultipartError,
    MultipartRejection,
    PathRejection,
    QueryRejection,
    WebSocketUpgradeRejection
);

/// The client's IPv4 address or IPv6 /64 prefix, for use as a rate limit key.
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer_address) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let header_name = state.config.client_ip_header.as_ref();
        let address = header_name
            .and_then(|name| parse_forwarded_ip(&parts.headers, name))
            .unwrap_or(peer_address.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => (address & Ipv6Addr::from_bits(u128::MAX << 64)).into(),
            address => address,
        }))
    }
}

/// Reads the last address of the header. The proxy appended it; the client controls the others.
fn parse_forwarded_ip(headers: &HeaderMap, name: &HeaderName) -> Option<IpAddr> {
    let addresses = headers.get_all(name).iter().next_back()?.to_str().ok()?;
    addresses.rsplit(',').next()?.trim().parse().ok()
}
