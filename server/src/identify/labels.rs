use std::collections::BTreeMap;
use std::str::FromStr;

use anyhow::Context;

use super::SpeciesSuggestion;

const MAX_SUGGESTION_COUNT: usize = 3;
/// The resolution of the published models' quantized output.
const MIN_SCORE: f32 = 1.0 / 256.0;
const HYBRID_SIGN: char = '×';

/// One output of a model: a species, a subspecies or a hybrid.
struct Class {
    index: usize,
    scientific_name: String,
    /// May be empty.
    common_name: String,
}

/// A model's classes without the background class, grouped by species.
pub struct Labels {
    classes_by_species: BTreeMap<String, Vec<Class>>,
}

impl FromStr for Labels {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let mut classes_by_species = BTreeMap::<_, Vec<_>>::new();
        for line in text.lines().filter(|line| !line.ends_with(" background")) {
            let class = parse_class(line).with_context(|| format!("invalid label {line:?}"))?;
            let species_name = get_species_name(&class.scientific_name);
            classes_by_species
                .entry(species_name)
                .or_default()
                .push(class);
        }
        Ok(Self { classes_by_species })
    }
}

impl Labels {
    /// Sums each species with its subspecies, and returns the best. `scores` is indexed by class.
    pub fn rank_species(&self, scores: &[f32]) -> Vec<SpeciesSuggestion> {
        let mut suggestions = Vec::new();
        for (species_name, classes) in &self.classes_by_species {
            let score: f32 = classes.iter().map(|class| scores[class.index]).sum();
            if score >= MIN_SCORE {
                suggestions.push(create_suggestion(species_name, classes, score));
            }
        }
        suggestions.sort_by(|left, right| right.confidence.total_cmp(&left.confidence));
        suggestions.truncate(MAX_SUGGESTION_COUNT);
        suggestions
    }
}

/// Parses `index Scientific name (Common name)`.
fn parse_class(line: &str) -> Option<Class> {
    // The files contain Python escapes, which differ from JSON's only in `\xNN`.
    let json = format!("\"{}\"", line.replace("\\x", "\\u00"));
    let line: String = serde_json::from_str(&json).ok()?;
    let (index, names) = line.split_once(' ')?;
    let (scientific_name, common_name) = names.strip_suffix(')')?.split_once(" (")?;
    Some(Class {
        index: index.parse().ok()?,
        scientific_name: scientific_name.to_owned(),
        common_name: common_name.trim().to_owned(),
    })
}

/// Removes the subspecies epithet. A hybrid belongs to neither parent, so it keeps its whole name.
fn get_species_name(scientific_name: &str) -> String {
    match scientific_name.match_indices(' ').nth(1) {
        Some((end, _)) if !scientific_name.contains(HYBRID_SIGN) => &scientific_name[..end],
        _ => scientific_name,
    }
    .to_owned()
}

fn create_suggestion(species_name: &str, classes: &[Class], score: f32) -> SpeciesSuggestion {
    // A sum of several classes never takes the name of one subspecies.
    let class = match classes {
        [only_class] => Some(only_class),
        _ => classes
            .iter()
            .find(|class| class.scientific_name == species_name),
    };
    let scientific_name = class.map_or(species_name, |class| &class.scientific_name);
    let common_name = class.map(|class| class.common_name.as_str());
    let name = common_name.filter(|name| !name.is_empty());
    SpeciesSuggestion {
        name: name.unwrap_or(scientific_name).to_owned(),
        scientific_name: scientific_name.to_owned(),
        // Rounding to 4 decimals also removes a floating-point excess over 1.
        confidence: (f64::from(score) * 1e4).round() / 1e4,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const LABEL_TEXT: &str = r"0 Meleagris gallopavo silvestris (Eastern Wild Turkey)
1 Meleagris gallopavo (Wild Turkey)
2 Larus glaucescens (Glaucous-winged Gull)
3 Larus glaucescens \xd7 occidentalis ()
4 Circus cyaneus hudsonius (Northern Harrier (American))
5 Calypte anna (Anna\u2019s Hummingbird)
6 Petroica australis longipes (North Island Robin)
7 Petroica australis australis (South Island Robin)
8 background";

    /// Returns each suggestion as `name: confidence`.
    fn rank_scores(scores_by_index: &[(usize, f32)]) -> Vec<String> {
        let mut scores = [0.0; 9];
        for &(index, score) in scores_by_index {
            scores[index] = score;
        }
        let suggestions = LABEL_TEXT.parse::<Labels>().unwrap().rank_species(&scores);
        let format_suggestion =
            |item: &SpeciesSuggestion| format!("{}: {}", item.name, item.confidence);
        suggestions.iter().map(format_suggestion).collect()
    }

    #[test]
    fn sums_a_species_with_its_subspecies() {
        assert_eq!(
            rank_scores(&[(0, 0.35), (1, 0.25), (2, 0.4)]),
            ["Wild Turkey: 0.6", "Glaucous-winged Gull: 0.4"]
        );
    }

    #[test]
    fn names_a_sum_of_only_subspecies_after_the_species() {
        assert_eq!(
            rank_scores(&[(6, 0.3), (7, 0.3)]),
            ["Petroica australis: 0.6"]
        );
    }

    #[test]
    fn keeps_a_hybrid_separate_from_its_parent() {
        assert_eq!(
            rank_scores(&[(2, 0.3), (3, 0.4)]),
            [
                "Larus glaucescens × occidentalis: 0.4",
                "Glaucous-winged Gull: 0.3"
            ]
        );
    }

    #[test]
    fn parses_nested_parentheses_and_unicode_escapes() {
        assert_eq!(
            rank_scores(&[(4, 0.5), (5, 0.4)]),
            [
                "Northern Harrier (American): 0.5",
                "Anna’s Hummingbird: 0.4"
            ]
        );
    }

    #[test]
    fn omits_the_background_class_and_negligible_scores() {
        assert!(rank_scores(&[(8, 0.999), (1, 0.001)]).is_empty());
    }

    #[test]
    fn returns_at_most_three_suggestions() {
        assert_eq!(
            rank_scores(&[(1, 0.2), (2, 0.2), (4, 0.2), (5, 0.2)]).len(),
            3
        );
    }

    #[test]
    fn confidence_never_exceeds_one() {
        assert_eq!(rank_scores(&[(0, 0.500001), (1, 0.5)]), ["Wild Turkey: 1"]);
    }
}
