//! The user's dates in iCalendar format.

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use icalendar::{Calendar, Component, Event, EventLike};
use serde::Deserialize;
use uuid::Uuid;

/// The fields of a `date-events` row that the calendar needs.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CalendarEntry {
    id: Uuid,
    title: String,
    date: NaiveDate,
    repeats_yearly: bool,
    updated_at: DateTime<Utc>,
}

pub fn format_calendar(entries: &[CalendarEntry]) -> String {
    let mut calendar: Calendar = entries.iter().map(build_event).collect();
    calendar.name("Keepdear").to_string()
}

/// An all-day event has no time zone, and its end date is exclusive.
fn build_event(entry: &CalendarEntry) -> Event {
    let mut event = Event::new();
    event
        .uid(&entry.id.to_string())
        .timestamp(entry.updated_at)
        .summary(&entry.title.replace(char::is_control, " "))
        .starts(entry.date);
    // The format has four-digit years. Without an end date, the event also lasts one day.
    if let Some(end_date) = entry.date.succ_opt().filter(|date| date.year() <= 9999) {
        event.ends(end_date);
    }
    if entry.repeats_yearly {
        event.add_property("RRULE", get_yearly_rule(entry.date));
    }
    event
}

fn get_yearly_rule(date: NaiveDate) -> &'static str {
    match (date.month(), date.day()) {
        // The plain rule would skip years without 29 February; the app uses 28 February in them.
        (2, 29) => "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1",
        _ => "FREQ=YEARLY",
    }
}
