//! A schema.org item, independent of the syntax that it was written in.

/// Bounds the cost of a property lookup.
const MAX_PROPERTY_COUNT: usize = 500;

#[derive(Default)]
pub struct Item {
    properties: Vec<(String, Value)>,
}

pub enum Value {
    Text(String),
    Item(Item),
}

/// The lowercase term without its vocabulary: `@type` is `type`, `https://schema.org/Offer` is `offer`.
pub fn normalize_term(term: &str) -> String {
    term.trim()
        .rsplit(['/', ':', '#', '@'])
        .next()
        .unwrap_or_default()
        .to_lowercase()
}

impl Item {
    pub fn add_property(&mut self, name: &str, value: Value) {
        if self.properties.len() < MAX_PROPERTY_COUNT {
            self.properties.push((normalize_term(name), value));
        }
    }

    pub fn get_values(&self, name: &str) -> impl Iterator<Item = &Value> {
        self.properties
            .iter()
            .filter(move |(key, _)| key == name)
            .map(|(_, value)| value)
    }

    pub fn get_texts(&self, name: &str) -> impl Iterator<Item = &str> {
        self.get_values(name).filter_map(|value| match value {
            Value::Text(text) if !text.is_empty() => Some(text.as_str()),
            _ => None,
        })
    }

    pub fn get_text(&self, name: &str) -> Option<&str> {
        self.get_texts(name).next()
    }

    pub fn has_property(&self, name: &str) -> bool {
        self.get_values(name).next().is_some()
    }

    /// Whether the property `name` holds one of the normalised `terms`.
    pub fn has_term(&self, name: &str, terms: &[&str]) -> bool {
        self.get_texts(name)
            .any(|term| terms.contains(&normalize_term(term).as_str()))
    }

    /// The nested items with their property names.
    pub fn get_children(&self) -> impl Iterator<Item = (&str, &Item)> {
        self.properties
            .iter()
            .filter_map(|(name, value)| match value {
                Value::Item(item) => Some((name.as_str(), item)),
                Value::Text(_) => None,
            })
    }

    /// The `@id` of an item that has no other property and so refers to another item.
    pub fn get_reference(&self) -> Option<&str> {
        let is_reference = self
            .properties
            .iter()
            .all(|(name, _)| name == "id" || name == "type");
        self.get_text("id").filter(|_| is_reference)
    }
}
