//! The export is read with other ZIP and iCalendar libraries than the ones that write it.

use std::{
    collections::BTreeMap,
    io::{Cursor, Read},
};

use ical::IcalParser;
use reqwest::Method;
use serde_json::{Value, json};
use zip::ZipArchive;

use crate::harness::*;

const EXPORT_PATH: &str = "/v1/account/export";

/// File content by name.
struct Export(BTreeMap<String, Vec<u8>>);

impl Export {
    async fn download(user: &TestUser) -> Self {
        let mut archive = ZipArchive::new(Cursor::new(user.get_bytes(EXPORT_PATH).await)).unwrap();
        let files = (0..archive.len()).map(|index| {
            let mut file = archive.by_index(index).unwrap();
            let mut content = Vec::new();
            file.read_to_end(&mut content).unwrap();
            (
                String::from_utf8(file.name_raw().to_vec()).unwrap(),
                content,
            )
        });
        Self(files.collect())
    }

    fn parse_data(&self) -> Value {
        serde_json::from_slice(&self.0["data.json"]).unwrap()
    }

    fn get_rows_by_id(&self) -> BTreeMap<String, Value> {
        let data = self.parse_data();
        let resources = data["rows"].as_object().unwrap().values();
        (resources.flat_map(|rows| rows.as_array().unwrap()))
            .map(|row| (get_string(row, "id"), row.clone()))
            .collect()
    }

    /// Returns the properties of the only event. A key includes its parameters.
    fn parse_event(&self) -> BTreeMap<String, String> {
        let calendar = IcalParser::new(&self.0["dates.ics"][..]).next().unwrap();
        let [event] = <[_; 1]>::try_from(calendar.unwrap().events).unwrap();
        let properties = event.properties.into_iter().map(|property| {
            let mut key = property.name;
            for (name, values) in property.params.unwrap_or_default() {
                key += &format!(";{name}={}", values.join(","));
            }
            (key, property.value.unwrap())
        });
        properties.collect()
    }
}

async fn export_date(fields: Value) -> BTreeMap<String, String> {
    let (_server, user) = TestServer::start_signed_in().await;
    user.create_row("date-events", fields).await;
    Export::download(&user).await.parse_event()
}

#[tokio::test]
async fn a_yearly_date_is_a_yearly_all_day_event_in_every_time_zone() {
    let event = export_date(json!({ "date": "2027-08-09", "repeatsYearly": true })).await;

    assert_eq!(event["DTSTART;VALUE=DATE"], "20270809");
    assert_eq!(event["DTEND;VALUE=DATE"], "20270810");
    assert_eq!(event["RRULE"], "FREQ=YEARLY");
}

#[tokio::test]
async fn a_leap_day_recurs_on_the_last_day_of_february() {
    let event = export_date(json!({ "date": "2000-02-29", "repeatsYearly": true })).await;

    assert_eq!(event["RRULE"], "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1");
}

#[tokio::test]
async fn a_single_date_does_not_recur() {
    let event = export_date(json!({ "date": "2027-12-31", "repeatsYearly": false })).await;

    assert_eq!(event["DTEND;VALUE=DATE"], "20280101");
    assert_eq!(event.get("RRULE"), None);
}

#[tokio::test]
async fn the_last_supported_date_has_no_five_digit_end_year() {
    let event = export_date(json!({ "date": "9999-12-31" })).await;

    assert_eq!(event["DTSTART;VALUE=DATE"], "99991231");
    assert_eq!(event.get("DTEND;VALUE=DATE"), None);
}

#[tokio::test]
async fn a_title_stays_text_in_the_calendar() {
    let long_word = "é".repeat(100);

    let event = export_date(json!({ "title": format!("a,b;c\nEND:VEVENT{long_word}") })).await;

    assert_eq!(event["SUMMARY"], format!(r"a\,b\;c END:VEVENT{long_word}"));
}

#[tokio::test]
async fn an_empty_account_exports_versioned_data_and_a_calendar() {
    let (_server, user) = TestServer::start_signed_in().await;

    let export = Export::download(&user).await;

    assert!(export.0.keys().eq(["data.json", "dates.ics"]));
    assert_eq!(export.parse_data()["version"], 1);
    assert_eq!(
        export.parse_data()["account"],
        user.get("/v1/account").await.body
    );
}

#[tokio::test]
async fn every_readable_row_is_exported_across_sync_pages() {
    let (server, user) = TestServer::start_signed_in().await;
    user.create_row_of_each_resource("private").await;
    (server.execute_sql(
        "WITH headers AS (
             INSERT INTO rows (id, resource, owner_id, created_at, updated_at)
             SELECT gen_random_uuid(), 'goals', id, now(), now() FROM users, generate_series(1, 600)
             RETURNING id
         ) INSERT INTO goals (id, title, spent) SELECT id, 'Goal', 0 FROM headers",
    ))
    .await;

    let rows = Export::download(&user).await.get_rows_by_id();

    assert_eq!(rows.len(), RESOURCES.len() + 600);
    assert_eq!(rows, user.pull_snapshot().await.rows);
}

#[tokio::test]
async fn of_the_partner_only_shared_rows_and_photos_are_exported() {
    let server = TestServer::start().await;
    let (user, partner) = server.create_paid_couple().await;
    partner.create_row_of_each_resource("private").await;
    partner.create_album_with_upload(json!({})).await;
    let (album, photo) =
        (partner.create_album_with_upload(json!({ "visibility": "shared" }))).await;

    let export = Export::download(&user).await;

    let mut expected_ids = [&album.id, &photo.id];
    expected_ids.sort();
    assert!(export.get_rows_by_id().keys().eq(expected_ids));
    let photo_name = format!("photos/{}.jpg", photo.id);
    assert!(export.0.keys().eq(["data.json", "dates.ics", &photo_name]));
    assert_eq!(
        export.0[&photo_name],
        user.get_bytes(&get_content_path(&photo)).await
    );
}

#[tokio::test]
async fn the_chat_is_exported_in_order_until_the_couple_unlinks() {
    let server = TestServer::start().await;
    let (user, _) = server.create_paid_couple().await;
    (server.execute_sql(
        "INSERT INTO messages
         SELECT id, gen_random_uuid(), inviter_id, age::text, now() - age * interval '1 minute'
         FROM couples, generate_series(1, 3) age",
    ))
    .await;
    let chat = user.get("/v1/couple/messages").await.expect_status(200);

    assert_eq!(
        Export::download(&user).await.parse_data()["messages"],
        chat["messages"]
    );
    user.unlink_couple().await;
    assert_eq!(
        Export::download(&user).await.parse_data()["messages"],
        json!([])
    );
}

#[tokio::test]
async fn a_reservation_does_not_change_the_export() {
    let (server, user) = TestServer::start_signed_in().await;
    let wishlist = (user.create_row("wishlists", json!({ "sharingEnabled": true }))).await;
    let item = (user.create_row("wish-items", json!({ "wishlistId": wishlist.id }))).await;
    let export_data = async || {
        let data = Export::download(&user).await.parse_data();
        merge_fields(data, json!({ "exportedAt": null }))
    };
    let expected_data = export_data().await;

    let token = get_string(&wishlist.body, "shareToken");
    let path = format!("/v1/guest/wishlists/{token}/items/{}/reservations", item.id);
    assert!(
        (server
            .anonymous
            .post(&path, json!({ "guestName": "Grace" }))
            .await)
            .status
            < 300
    );

    assert_eq!(export_data().await, expected_data);
}

#[tokio::test]
async fn the_estimated_length_is_slightly_above_the_real_one() {
    let (_server, user) = TestServer::start_signed_in().await;
    user.create_album_with_upload(json!({})).await;

    let response = (user.build_request(Method::GET, EXPORT_PATH).send().await).unwrap();

    let header = response.headers()["X-Estimated-Length"].to_str().unwrap();
    let estimate: usize = header.parse().unwrap();
    let length = response.bytes().await.unwrap().len();
    assert!(
        (length..length + 500).contains(&estimate),
        "{estimate} for {length} bytes"
    );
}

#[tokio::test]
async fn a_failing_photo_store_aborts_the_download() {
    let (server, user) = TestServer::start_signed_in().await;
    user.create_album_with_upload(json!({})).await;
    let directory = server.storage_directory.path().join("photos");
    std::fs::remove_dir_all(&directory).unwrap();
    std::fs::write(&directory, "").unwrap();

    let download = async {
        user.build_request(Method::GET, EXPORT_PATH)
            .send()
            .await?
            .bytes()
            .await
    };

    assert!(download.await.is_err());
}
