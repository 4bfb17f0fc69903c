//! `/r/{cancelToken}`: one guest's reservation or pledge.

use actix_web::{HttpRequest, get, http::StatusCode, post, web};
use askama::Template;

use super::{
    cookies::create_reservation_cookie,
    error::{PageError, PageResult},
    response::{build_page_response, build_reservation_redirect, get_number_style},
    views::{StatusView, WishView},
};
use crate::{
    auth::OptionalUser,
    guest::{
        GuestReservation, ReservationStatus, ReservedItemState, cancel_pledge, find_reservation,
    },
    money::{NumberStyle, format_stored_amount},
    rate_limit::ClientAddress,
    state::AppState,
};

const RESERVATION_NOT_FOUND: PageError = PageError::not_found(
    "Reservation not found",
    "Check that you have the whole link. If you gave an email address, we sent it there too.",
);

#[derive(Template)]
#[template(path = "reservation.html")]
struct ReservationPage<'a> {
    reservation: &'a GuestReservation,
    wish: WishView,
    is_active: bool,
    cancel_token: &'a str,
    public_url: &'a str,
    style: NumberStyle,
}

/// Changes nothing on the server, because mail scanners and messengers open links too.
#[get("/r/{cancel_token}")]
pub async fn show_reservation(
    state: web::Data<AppState>,
    request: HttpRequest,
    viewer: OptionalUser,
    cancel_token: web::Path<String>,
) -> PageResult {
    let reservation = find_reservation(&state.pool, &cancel_token, &viewer)
        .await
        .map_err(RESERVATION_NOT_FOUND.if_not_found())?;
    let style = get_number_style(&request);
    let page = ReservationPage {
        reservation: &reservation,
        wish: WishView::from_reserved_item(&reservation.item, style),
        is_active: reservation.status != ReservationStatus::Cancelled,
        cancel_token: &cancel_token,
        public_url: &state.config.public_url,
        style,
    };
    let mut response = build_page_response(StatusCode::OK);
    // A browser that opens the mailed link learns of the reservation here.
    if let Some(share_token) = &reservation.share_token {
        let mut cookie = create_reservation_cookie(&state.config, share_token, &cancel_token);
        if !page.is_active {
            cookie.make_removal();
        }
        response.cookie(cookie);
    }
    Ok(response.body(page.render()?))
}

#[post("/r/{cancel_token}/cancel")]
pub async fn cancel_reservation(
    state: web::Data<AppState>,
    client: ClientAddress,
    viewer: OptionalUser,
    cancel_token: web::Path<String>,
) -> PageResult {
    cancel_pledge(&state, client, &cancel_token, &viewer)
        .await
        .map_err(RESERVATION_NOT_FOUND.if_not_found())?;
    Ok(build_reservation_redirect(&cancel_token).finish())
}

impl ReservationPage<'_> {
    fn format_amount(&self, amount: &i64) -> String {
        format_stored_amount(*amount, &self.reservation.currency, self.style)
    }

    fn is_item_listed(&self) -> bool {
        let state = self.reservation.item.state;
        state != ReservedItemState::Archived && state != ReservedItemState::Deleted
    }

    fn get_pledge_form_path(&self) -> Option<String> {
        let GuestReservation {
            item, share_token, ..
        } = self.reservation;
        let is_open = self.reservation.remaining_amount > Some(0) && self.is_item_listed();
        let share_token = share_token.as_ref().filter(|_| is_open)?;
        Some(format!("/w/{share_token}/items/{}/pledge", item.id))
    }

    fn get_split_status(&self) -> Option<StatusView> {
        let reservation = self.reservation;
        if reservation.pledgers.is_empty() {
            return None;
        }
        let pledged_amount: i64 = reservation
            .pledgers
            .iter()
            .map(|pledger| pledger.amount)
            .sum();
        Some(match (reservation.status, reservation.remaining_amount) {
            (ReservationStatus::Complete, _) => StatusView::new("Split complete", "available"),
            (_, None) => StatusView::new("Closed to new shares", "taken"),
            (_, Some(amount)) => {
                let price = pledged_amount + amount;
                StatusView::for_open_split(amount, price, &reservation.currency, self.style)
            }
        })
    }
}
