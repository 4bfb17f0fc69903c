//! Keepdear's server.

pub mod money;
