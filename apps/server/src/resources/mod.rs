//! The synced resources: the fields, SQL and rules of each.

mod albums;
mod date_events;
mod gift_ideas;
mod goal_ideas;
mod goals;
mod people;
mod photos;
mod preference_shares;
mod preferences;
mod promises;
mod rules;
mod stages;
mod tasks;
mod wish_items;
mod wishlists;

pub use albums::*;
pub use date_events::*;
pub use gift_ideas::*;
pub use goal_ideas::*;
pub use goals::*;
pub use people::*;
pub use photos::*;
pub use preference_shares::*;
pub use preferences::*;
pub use promises::*;
pub use stages::*;
pub use tasks::*;
pub use wish_items::*;
pub use wishlists::*;
