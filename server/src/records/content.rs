use serde::Serialize;
use serde_json::{Map, Value};

/// The largest magnitude up to which `f64` holds every integer.
const MAX_SAFE_INTEGER: f64 = 9_007_199_254_740_991.0;

/// A record in a normal form for comparison: members are sorted, null members are removed, and
/// `1.0` is `1`.
#[derive(Clone, PartialEq, Serialize)]
pub struct Content(Map<String, Value>);

impl Content {
    pub fn parse(json: &str) -> serde_json::Result<Self> {
        let mut members = serde_json::from_str(json)?;
        normalize_members(&mut members);
        Ok(Self(members))
    }

    pub fn get_text(&self, name: &str) -> Option<&str> {
        self.0.get(name)?.as_str()
    }

    pub fn is_equal_except(&self, other: &Self, ignored_names: &[&str]) -> bool {
        let is_compared = |(name, _): &(&String, &Value)| !ignored_names.contains(&name.as_str());
        self.0
            .iter()
            .filter(is_compared)
            .eq(other.0.iter().filter(is_compared))
    }
}

fn normalize_members(members: &mut Map<String, Value>) {
    members.retain(|_, value| !value.is_null());
    members.sort_keys();
    members.values_mut().for_each(normalize_value);
}

fn normalize_value(value: &mut Value) {
    match value {
        Value::Object(members) => normalize_members(members),
        Value::Array(items) => items.iter_mut().for_each(normalize_value),
        Value::Number(number) => {
            if let Some(float) = number.as_f64()
                && float.fract() == 0.0
                && float.abs() <= MAX_SAFE_INTEGER
            {
                *number = (float as i64).into();
            }
        }
        _ => {}
    }
}
