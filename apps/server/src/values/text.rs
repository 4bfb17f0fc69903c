use std::ops::RangeInclusive;

use utoipa::openapi::{KnownFormat, ObjectBuilder, SchemaFormat, Type};

use super::validated_type;

macro_rules! text_type {
    ($(#[$attribute:meta])* $name:ident, $length:expr) => {
        validated_type!(
            $(#[$attribute])* $name(String),
            |text| parse_text(text, $length),
            describe_text($length)
        );
    };
}

text_type!(
    /// A title or a name.
    Title, 1..=200
);
text_type!(
    #[derive(Default)]
    Label,
    0..=200
);
text_type!(
    #[derive(Default)]
    Note,
    0..=5000
);
text_type!(IdeaText, 1..=5000);
text_type!(
    /// A link as the user entered it. It can have any scheme, or none.
    Link, 0..=4096
);
text_type!(MessageBody, 1..=2000);
text_type!(Receipt, 1..=60_000);

validated_type!(
    /// An ISO 4217 code.
    CurrencyCode(String),
    parse_currency_code,
    describe_text(3..=3).pattern(Some("^[A-Z]{3}$"))
);
validated_type!(
    ShareToken(String),
    parse_share_token,
    describe_text(22..=22).pattern(Some("^[A-Za-z0-9_-]{22}$"))
);
validated_type!(
    /// A trimmed, lowercase address.
    EmailAddress(String),
    parse_email_address,
    describe_text(3..=254).format(Some(SchemaFormat::KnownFormat(KnownFormat::Email)))
);

impl Default for CurrencyCode {
    fn default() -> Self {
        Self("USD".to_owned())
    }
}

/// Checks the length in Unicode code points. Required text must not be blank.
fn parse_text(text: String, length: RangeInclusive<usize>) -> Result<String, String> {
    if text.contains('\0') {
        return Err("must not contain NUL characters".to_owned());
    }
    if *length.start() > 0 && text.trim().is_empty() {
        return Err("must not be blank".to_owned());
    }
    if text.chars().count() > *length.end() {
        return Err(format!("must have at most {} characters", length.end()));
    }
    Ok(text)
}

fn parse_currency_code(code: String) -> Result<String, String> {
    match iso_currency::Currency::from_code(&code) {
        Some(_) => Ok(code),
        None => Err("must be an ISO 4217 currency code".to_owned()),
    }
}

fn parse_share_token(token: String) -> Result<String, String> {
    let is_base64url = |byte: u8| byte.is_ascii_alphanumeric() || b"-_".contains(&byte);
    if token.len() == 22 && token.bytes().all(is_base64url) {
        Ok(token)
    } else {
        Err("must be 22 base64url characters".to_owned())
    }
}

fn parse_email_address(address: String) -> Result<String, String> {
    let address = parse_text(address.trim().to_lowercase(), 3..=254)?;
    match address.parse::<lettre::Address>() {
        Ok(_) => Ok(address),
        Err(_) => Err("must be an email address".to_owned()),
    }
}

fn describe_text(length: RangeInclusive<usize>) -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .min_length(Some(*length.start()))
        .max_length(Some(*length.end()))
}
