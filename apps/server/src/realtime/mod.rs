//! Realtime events: published with `NOTIFY`, and delivered to each instance's sockets.

mod connection;
mod events;
mod frames;
mod hub;
mod socket;
mod subscriber;

pub use events::{Event, forward_events, listen_for_events, publish_event};
pub use hub::{Hub, Topic};
pub use socket::configure_routes;
