//! Rewrites `openapi.json` from the registered routes. `npm run generate:api` runs it.

fn main() -> anyhow::Result<()> {
    let document = emberlog_server::router::build_openapi().to_pretty_json()?;
    std::fs::write(
        concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json"),
        document + "\n",
    )?;
    Ok(())
}
