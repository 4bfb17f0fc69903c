use utoipa::openapi::{ObjectBuilder, Type};

use super::validated_type;
use crate::money::MAX_AMOUNT;

macro_rules! integer_type {
    ($(#[$attribute:meta])* $name:ident($inner:ty), $min:literal..=$max:tt) => {
        validated_type!(
            $(#[$attribute])* #[derive(Copy)] $name($inner),
            |value: $inner| match value {
                $min..=$max => Ok(value),
                _ => Err(format!("must be an integer from {} to {}", $min, $max)),
            },
            ObjectBuilder::new().schema_type(Type::Integer).minimum(Some($min)).maximum(Some($max))
        );
    };
}

integer_type!(
    /// Money in the currency's ISO 4217 minor unit.
    #[derive(Default)]
    Amount(i64), 0..=MAX_AMOUNT
);
integer_type!(PledgeAmount(i64), 1..=1_000_000_000_000_i64);
integer_type!(Closeness(i32), 1..=5);
integer_type!(Priority(i32), 1..=3);
integer_type!(ReminderDays(i32), 0..=90);
integer_type!(
    #[derive(Default)]
    PixelCount(i32),
    0..=100_000
);

impl Default for ReminderDays {
    fn default() -> Self {
        Self(14)
    }
}
