//! Validation of the reserve and pledge forms, with a message for each field.

use serde::Deserialize;

use crate::{
    guest::{GuestRequest, GuestWishItem},
    money::{AmountError, NumberStyle, get_stored_currency, parse_amount},
    values::{EmailAddress, Label, Note, PledgeAmount, Title},
};

/// The fields as the guest typed them.
#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct FormValues {
    pub guest_name: String,
    pub guest_email: String,
    pub amount: String,
    /// The currency that the form showed beside `amount`.
    pub currency: Option<String>,
    pub note: String,
    pub idempotency_key: String,
}

#[derive(Default)]
pub struct FormErrors {
    pub guest_name: Option<&'static str>,
    pub guest_email: Option<&'static str>,
    pub amount: Option<String>,
    pub note: Option<&'static str>,
    /// A failure that no single field caused.
    pub form: Option<&'static str>,
}

impl FormValues {
    pub fn parse_request(
        &self,
        item: &GuestWishItem,
        is_pledge: bool,
        style: NumberStyle,
    ) -> Result<GuestRequest, FormErrors> {
        let guest_name = Title::parse(self.guest_name.clone())
            .map_err(|_| "Enter your name, in up to 200 characters.");
        let guest_email = (!self.guest_email.trim().is_empty())
            .then(|| EmailAddress::parse(self.guest_email.clone()))
            .transpose()
            .map_err(|_| "Check this address, or leave it empty.");
        let amount = is_pledge.then(|| self.parse_share(item, style)).transpose();
        // Browsers count a line break as one character and submit it as two.
        let note = Note::parse(self.note.replace("\r\n", "\n"))
            .map_err(|_| "Use up to 5,000 characters of plain text.");
        let idempotency_key = Label::parse(self.idempotency_key.clone())
            .map_err(|_| "This form is out of date. Reload the page and try again.");
        match (guest_name, guest_email, amount, note, idempotency_key) {
            (Ok(guest_name), Ok(guest_email), Ok(amount), Ok(note), Ok(key)) => Ok(GuestRequest {
                guest_name,
                guest_email,
                idempotency_key: Some(key),
                amount,
                note,
            }),
            (guest_name, guest_email, amount, note, idempotency_key) => Err(FormErrors {
                guest_name: guest_name.err(),
                guest_email: guest_email.err(),
                amount: amount.err().map(str::to_owned),
                note: note.err(),
                form: idempotency_key.err(),
            }),
        }
    }

    fn parse_share(
        &self,
        item: &GuestWishItem,
        style: NumberStyle,
    ) -> Result<PledgeAmount, &'static str> {
        if self
            .currency
            .as_ref()
            .is_some_and(|code| *code != item.currency)
        {
            return Err("The price is now in another currency. Check your share.");
        }
        let amount = parse_amount(&self.amount, get_stored_currency(&item.currency), style);
        let amount = amount.map_err(|error| match error {
            AmountError::Malformed => "Enter your share as a number, such as 20.",
            AmountError::Ambiguous => {
                "This could be read two ways. Leave out thousands separators."
            }
            AmountError::TooPrecise => "That is too many decimal places for this currency.",
            AmountError::TooLarge => "That is more than the price.",
        })?;
        PledgeAmount::parse(amount).map_err(|_| "Enter an amount above zero.")
    }
}
