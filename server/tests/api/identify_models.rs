//! Compares the real models with TensorFlow Lite's outputs in `$REFERENCE_DATA_DIR/species`.

use std::fs;
use std::path::PathBuf;
use std::sync::LazyLock;

use emberlog_server::identify::{
    ModelClassifier, SpeciesCategory, SpeciesClassifier, SpeciesModel, SpeciesSuggestion,
    prepare_input_image,
};
use image::RgbImage;
use serde::Deserialize;
use serde_json::json;

/// The app hides a suggestion below this confidence.
const MIN_CONFIDENCE: f64 = 0.5;
const CATEGORY_NAMES: [&str; 3] = ["plant", "bird", "insect"];

/// A row of reference.csv: TensorFlow Lite's result for one photo and one model.
#[derive(Deserialize)]
struct ReferenceRow {
    file: String,
    photo_group: String,
    expected_scientific_name: String,
    model: String,
    top1_label: String,
    top1_confidence: f64,
}

/// The server's suggestions for each row, except those that pair a photo with the wrong category.
static RESULTS: LazyLock<Vec<(ReferenceRow, Vec<SpeciesSuggestion>)>> = LazyLock::new(|| {
    let classifier = ModelClassifier::new(Some(get_reference_path("models")));
    let reader = csv::Reader::from_path(get_reference_path("reference.csv")).unwrap();
    let rows = reader
        .into_deserialize::<ReferenceRow>()
        .map(Result::unwrap);
    rows.filter(|row| row.model == row.photo_group || is_outside_categories(row))
        .map(|row| {
            let jpeg = fs::read(get_reference_path("photos").join(&row.file)).unwrap();
            let image = prepare_input_image(&jpeg).unwrap();
            let suggestions = classifier.classify_image(parse_category(&row.model), &image);
            (row, suggestions.unwrap())
        })
        .collect()
});

fn get_reference_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var("REFERENCE_DATA_DIR").expect("REFERENCE_DATA_DIR is not set");
    [&directory, "species", relative_path].iter().collect()
}

fn parse_category(name: &str) -> SpeciesCategory {
    serde_json::from_value(json!(name)).unwrap()
}

fn is_outside_categories(row: &ReferenceRow) -> bool {
    !CATEGORY_NAMES.contains(&row.photo_group.as_str())
}

fn find_top_class(scores: impl IntoIterator<Item = f32>) -> (usize, f32) {
    let classes = scores.into_iter().enumerate();
    classes
        .max_by(|left, right| left.1.total_cmp(&right.1))
        .unwrap()
}

#[derive(Debug, Default, PartialEq)]
struct Accuracy {
    photo_count: usize,
    top1_count: usize,
    top3_count: usize,
    confident_count: usize,
    confident_correct_count: usize,
}

fn measure_accuracy(photo_group: &str) -> Accuracy {
    let mut accuracy = Accuracy::default();
    for (row, suggestions) in RESULTS
        .iter()
        .filter(|(row, _)| row.photo_group == photo_group)
    {
        let mut names = suggestions.iter().map(|item| &item.scientific_name);
        let correct_index = names.position(|name| *name == row.expected_scientific_name);
        let is_confident = suggestions
            .iter()
            .any(|item| item.confidence >= MIN_CONFIDENCE);
        if correct_index != Some(0) {
            println!("misidentified {}: {suggestions:?}", row.file);
        }
        accuracy.photo_count += 1;
        accuracy.top1_count += usize::from(correct_index == Some(0));
        accuracy.top3_count += usize::from(correct_index.is_some());
        accuracy.confident_count += usize::from(is_confident);
        accuracy.confident_correct_count += usize::from(is_confident && correct_index == Some(0));
    }
    accuracy
}

#[test]
#[ignore = "needs the models and tensors in REFERENCE_DATA_DIR"]
fn preprocessed_tensors_give_the_reference_class_and_score() {
    for (input_name, category_name) in [
        ("plant_eastern_redcedar_cones", "plant"),
        ("bird_northern_bobwhite", "bird"),
        ("insect_monarch", "insect"),
    ] {
        let read_tensor = |suffix: &str| {
            fs::read(get_reference_path(&format!(
                "tensors/{input_name}.{suffix}.bin"
            )))
            .unwrap()
        };
        let category = parse_category(category_name);
        let model = SpeciesModel::from_directory(&get_reference_path("models"), category).unwrap();
        let image = RgbImage::from_raw(224, 224, read_tensor("input")).unwrap();
        let expected_output = read_tensor(&format!("{category_name}_output"));
        let (expected_index, expected_score) =
            find_top_class(expected_output.iter().map(|&byte| f32::from(byte) / 256.0));

        let scores = model.calculate_scores(&image).unwrap();

        assert_eq!(scores.len(), expected_output.len(), "{input_name}");
        let (index, score) = find_top_class(scores);
        assert_eq!(index, expected_index, "{input_name}");
        assert!(
            (score - expected_score).abs() <= 0.05,
            "{input_name}: score is {score}; expected {expected_score}"
        );
    }
}

#[test]
#[ignore = "needs the models and photos in REFERENCE_DATA_DIR"]
fn the_first_suggestion_matches_every_confident_reference_row() {
    let confident_results: Vec<_> = RESULTS
        .iter()
        .filter(|(row, _)| row.model == row.photo_group && row.top1_confidence >= MIN_CONFIDENCE)
        .collect();

    assert_eq!(confident_results.len(), 26);
    for (row, suggestions) in confident_results {
        let label = format!(
            "{} ({})",
            suggestions[0].scientific_name, suggestions[0].name
        );
        assert_eq!(label, row.top1_label, "{}", row.file);
    }
}

#[test]
#[ignore = "needs the models and photos in REFERENCE_DATA_DIR"]
fn visible_suggestions_are_as_accurate_as_the_reference() {
    // The bounds are TensorFlow Lite's counts. Hidden scores are often too close to rank stably.
    for (photo_group, min_correct_count, max_confident_error_count) in
        [("plant", 12, 1), ("bird", 7, 0), ("insect", 6, 0)]
    {
        let accuracy = measure_accuracy(photo_group);

        println!("{photo_group}: {accuracy:?}");
        let confident_error_count = accuracy.confident_count - accuracy.confident_correct_count;
        assert!(accuracy.confident_correct_count >= min_correct_count);
        assert!(confident_error_count <= max_confident_error_count);
    }
}

#[test]
#[ignore = "needs the models and photos in REFERENCE_DATA_DIR"]
fn photos_outside_the_categories_have_no_confident_match() {
    let results: Vec<_> = RESULTS
        .iter()
        .filter(|(row, _)| is_outside_categories(row))
        .collect();

    assert_eq!(results.len(), 18);
    for (row, suggestions) in results {
        assert!(
            suggestions
                .iter()
                .all(|item| item.confidence < MIN_CONFIDENCE),
            "{}: {suggestions:?}",
            row.file
        );
    }
}
