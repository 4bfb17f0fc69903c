//! Keepdear's server.
