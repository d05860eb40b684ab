use emberlog_server::router::build_openapi;
use serde_json::Value;

#[test]
fn openapi_json_matches_the_routes() {
    let committed_text = std::fs::read_to_string("openapi.json").unwrap();
    let committed_document: Value = serde_json::from_str(&committed_text).unwrap();

    assert!(
        committed_document == serde_json::to_value(build_openapi()).unwrap(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}
