//! Realtime events: published with `NOTIFY`, and delivered to each instance's sockets.

mod events;
mod hub;

pub use events::{Event, forward_events, listen_for_events, publish_event};
pub use hub::Hub;
