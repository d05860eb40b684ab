//! Tests of the HTTP API against PostgreSQL and an SMTP listener.

mod auth;
mod http;
mod openapi;
mod photos;
mod rate_limit;
mod support;
