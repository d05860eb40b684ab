//! Tests of the HTTP API against PostgreSQL and an SMTP listener.

mod account;
mod auth;
mod burn_conflicts;
mod checkpoints;
mod conflicts;
mod events;
mod http;
mod identify;
mod identify_models;
mod locks;
mod migrations;
mod openapi;
mod photos;
mod plan_conflicts;
mod process;
mod pull;
mod purge;
mod push;
mod rate_limit;
mod receipts;
mod resent_records;
mod sessions;
mod support;
mod unit_deletion;
mod validation;
mod weather;
