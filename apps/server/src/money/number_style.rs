/// The separators that a locale uses in numbers.
#[derive(Clone, Copy, Debug, Default, Eq, Hash, PartialEq)]
pub enum NumberStyle {
    /// `1,249.90`
    #[default]
    CommaGroups,
    /// `1.249,90`
    PointGroups,
    /// `1 249,90`
    SpaceGroups,
    /// `1’249.90`
    ApostropheGroups,
}

impl NumberStyle {
    /// Selects the style of the first language in an `Accept-Language` value, which browsers
    /// order by preference. A single language tag is a valid value too.
    pub fn from_accept_language(header: &str) -> Self {
        let tag = header.split([',', ';']).next().unwrap_or_default();
        let tag = tag.trim().to_ascii_lowercase();
        let (language, region) = tag.split_once('-').unwrap_or((&tag, ""));
        match (language, region) {
            ("de" | "it", "ch" | "li") => Self::ApostropheGroups,
            ("es", "mx" | "us" | "419" | "pe" | "pr" | "do" | "gt" | "hn" | "ni" | "pa" | "sv") => {
                Self::CommaGroups
            }
            ("pt", "pt") => Self::SpaceGroups,
            (
                "az" | "bs" | "ca" | "da" | "de" | "el" | "es" | "eu" | "gl" | "hr" | "id" | "is"
                | "it" | "mk" | "nl" | "pt" | "ro" | "sl" | "sr" | "tr" | "vi",
                _,
            ) => Self::PointGroups,
            (
                "af" | "be" | "bg" | "cs" | "et" | "fi" | "fr" | "hu" | "hy" | "ka" | "kk" | "lt"
                | "lv" | "nb" | "nn" | "no" | "pl" | "ru" | "sk" | "sq" | "sv" | "uk" | "uz",
                _,
            ) => Self::SpaceGroups,
            _ => Self::CommaGroups,
        }
    }

    pub(super) fn decimal_separator(self) -> char {
        match self {
            Self::CommaGroups | Self::ApostropheGroups => '.',
            Self::PointGroups | Self::SpaceGroups => ',',
        }
    }

    pub(super) fn group_separator(self) -> char {
        match self {
            Self::CommaGroups => ',',
            Self::PointGroups => '.',
            Self::SpaceGroups => '\u{a0}',
            Self::ApostropheGroups => '’',
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_first_language_selects_the_style() {
        for (header, expected) in [
            ("de-DE,de;q=0.9,en;q=0.8", NumberStyle::PointGroups),
            ("en-GB,de;q=0.9", NumberStyle::CommaGroups),
            ("de-CH", NumberStyle::ApostropheGroups),
            ("fr;q=0.9", NumberStyle::SpaceGroups),
            ("es-MX", NumberStyle::CommaGroups),
            ("", NumberStyle::CommaGroups),
        ] {
            let style = NumberStyle::from_accept_language(header);
            assert_eq!(style, expected, "{header}");
        }
    }
}
