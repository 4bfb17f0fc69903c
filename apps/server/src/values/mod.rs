//! Boundary types. Deserialising validates a value, so PostgreSQL accepts whatever they hold.

mod numbers;
mod text;
mod time;

pub use numbers::*;
pub use text::*;
pub use time::*;

/// Declares a newtype that is validated by `$parse` and documented by `$schema`.
macro_rules! validated_type {
    ($(#[$attribute:meta])* $name:ident($inner:ty), $parse:expr, $schema:expr) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, serde::Serialize, sqlx::Type)]
        #[sqlx(transparent)]
        pub struct $name($inner);

        impl $name {
            /// Returns the validated value, or a description of the violated rule.
            pub fn parse(value: $inner) -> Result<Self, String> {
                $parse(value).map(Self)
            }
        }

        impl std::ops::Deref for $name {
            type Target = $inner;

            fn deref(&self) -> &$inner {
                &self.0
            }
        }

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                Self::parse(<$inner>::deserialize(deserializer)?).map_err(serde::de::Error::custom)
            }
        }

        $crate::values::implement_schema!($name, $schema);
    };
}

macro_rules! implement_schema {
    ($name:ident, $schema:expr) => {
        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                $schema.into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

pub(crate) use {implement_schema, validated_type};

/// The default of a boolean field that is true when omitted.
pub fn get_true() -> bool {
    true
}

/// With `#[serde(default)]`, distinguishes an omitted field (`None`) from null (`Some(None)`).
pub fn deserialize_present<'de, D: serde::Deserializer<'de>, T: serde::Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
