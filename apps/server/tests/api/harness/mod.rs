mod client;
mod couple;
mod database;
mod mailer;
mod photos;
mod polling;
mod process;
mod rows;
mod server;
mod socket;

pub use client::*;
pub use database::*;
pub use photos::*;
pub use polling::*;
pub use process::*;
pub use rows::*;
pub use server::*;
pub use socket::*;
