mod client;
mod database;
mod mailer;
mod rows;
mod server;

pub use client::*;
pub use rows::*;
pub use server::*;
