use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, Utc};
use serde::{Deserialize, Serialize};
use utoipa::openapi::{KnownFormat, ObjectBuilder, SchemaFormat, Type};

use super::implement_schema;

const YEAR_RANGE: RangeInclusive<i32> = 1..=9999;

/// `YYYY-MM-DD`, without a time zone.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct CalendarDate(pub NaiveDate);

impl TryFrom<String> for CalendarDate {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let date = text.parse::<NaiveDate>().ok();
        date.filter(|date| YEAR_RANGE.contains(&date.year()) && date.to_string() == text)
            .map(Self)
            .ok_or("must be a YYYY-MM-DD date in the years 1 to 9999")
    }
}

/// RFC 3339 in UTC, with milliseconds.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let time = DateTime::parse_from_rfc3339(&text).ok();
        time.and_then(|time| DateTime::from_timestamp_millis(time.timestamp_millis()))
            .filter(|time| YEAR_RANGE.contains(&time.year()))
            .map(Self)
            .ok_or("must be an RFC 3339 timestamp in the years 1 to 9999")
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(time: DateTime<Utc>) -> Self {
        Self(time)
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}

implement_schema!(CalendarDate, describe_format(KnownFormat::Date));
implement_schema!(Timestamp, describe_format(KnownFormat::DateTime));

fn describe_format(format: KnownFormat) -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .format(Some(SchemaFormat::KnownFormat(format)))
}
