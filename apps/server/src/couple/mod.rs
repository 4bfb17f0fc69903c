//! Couple mode: linking, the entitlement, the partner profile and chat.

mod invites;
mod link;
mod messages;
mod partner;
mod purchases;

pub use invites::{find_inviter_name, normalize_invite_code};
pub use link::dissolve_couple;
pub use messages::{
    Message, MessagePage, MessageRange, NewMessage, get_latest_sent_at, load_messages,
    store_message,
};
pub use purchases::grant_entitlement;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(link::get_couple)
        .service(link::unlink_couple)
        .service(invites::create_invite)
        .service(invites::get_invite)
        .service(invites::join_couple)
        .service(purchases::create_purchase)
        .service(purchases::restore_purchases)
        .service(partner::get_partner_profile)
        .service(messages::list_messages);
}
