fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not track a file that is added to it.
    println!("cargo:rerun-if-changed=migrations");
}
