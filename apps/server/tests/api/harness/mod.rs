mod client;
mod couple;
mod database;
mod mailer;
mod process;
mod rows;
mod server;
mod socket;

pub use client::*;
pub use process::*;
pub use rows::*;
pub use server::*;
pub use socket::*;
