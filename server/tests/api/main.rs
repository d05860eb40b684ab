//! Tests of the HTTP API against PostgreSQL and an SMTP listener.

mod http;
mod openapi;
mod rate_limit;
mod support;
