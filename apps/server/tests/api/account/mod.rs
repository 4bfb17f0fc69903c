mod deletion;
mod email_change;
mod export;
mod sign_out;
