//! The rules that recognise an amount as something other than the product's price.
//!
//! `*_NAME` patterns match an element's name words, `*_BEFORE` and `*_AFTER` the text beside the amount.

use scraper::ElementRef;

use super::Context;
use crate::extraction::page_text::Span;
use crate::extraction::text::{Pattern, read_attribute};

/// The longest text of an element that is one product in a list.
const MAX_CARD_BYTES: usize = 500;
const MAX_CARD_NODE_COUNT: usize = 100;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Exclusion {
    SiteNavigation,
    RelatedProduct,
    CrossedOut,
    UnitPrice,
    Instalment,
    Shipping,
    Saving,
    AddOn,
    MemberPrice,
    Conversion,
    RangeEnd,
}

static NAVIGATION_NAME: Pattern = Pattern::new(
    r"\b(mini\ ?(cart|basket|bag)|(cart|basket)\ (total|summary|drawer|preview|dropdown|contents)|subtotal
    |(site|page|main)\ (header|footer)|top\ ?bar|navbar|mega\ ?menu|newsletter|cookies?|announcement|filters?)\b",
);
static RELATED_NAME: Pattern = Pattern::new(
    r"related|recomm?end|\breco\b|similar|up\ ?sell|cross\ ?sell|\bxsell|recently|viewed|carousel|best\ ?sell
    |\balso\b|accessories|suggest|bought\ together|other\ products|\bproducts?\ (grid|tile|miniature)\b",
);
static CROSSED_OUT_NAME: Pattern = Pattern::new(
    r"\b(old|was|before|previous|prev|former|rrp|msrp|uvp|compare|crossed|barre|barred|barrato|tachado|antes)\b
    |strike|streich|line\ through|oldprice|priceold|wasprice",
);
static CROSSED_OUT_BEFORE: Pattern = Pattern::new(
    r"(\b(was|r\.?r\.?p|m\.?s\.?r\.?p|m\.?r\.?p|uvp|statt|vorher|bisher|antes|anziché|au\ lieu\ de|originally|previously
    |compare\ at|(list|retail|old|original)\ price|prix\ (conseillé|initial)|listino|adviesprijs|старая\ цена
    |ancien\ prix|prix\ public|precio\ (anterior|original)|preço\ anterior|původní\ cena|stara\ cena|cena\ katalogowa|førpris)
    |原價|原价|定價|市價|建議售價|定価|希望小売価格|市场价|정가|소비자가)[\s.:：*]*$",
);
static UNIT_NAME: Pattern = Pattern::new(r"per\ (unit|kg|litre)|\bppu\b|grundpreis|price\ per\b");
static UNIT_BEFORE: Pattern = Pattern::new(
    r"(\b(kg|l|ml|g|m|liter|litre)\ ?=|grundpreis|\b(per|pro|au|al|por|za|за)\ (kg|kilo|litre|liter|litro|кг))[\s:]*$",
);
static UNIT_AFTER: Pattern = Pattern::new(
    r"^[\s*]*(/|per\b|pro\b|je\b|le\b|al\b|por\b|za\b|за\b)\s*[0-9]*\s*
    (kg|kilo\w*|g|gr|l|lt|ltr|lit[re]\w*|ml|cl|m|m2|m²|(fl\.?\ ?)?oz|ounce|lb|count|sq|ft|wash|кг|г|л|мл)\b",
);
static INSTALMENT_NAME: Pattern = Pattern::new(
    r"instal+ment|financ|klarna|afterpay|affirm|clearpay|sezzle|monthly|cuotas|parcel[ae]|\b(emi|credit|raty)\b",
);
static INSTALMENT_BEFORE: Pattern = Pattern::new(
    r"(\b[0-9]{1,2}\ ?[x×](\ de|\ sans\ frais)?|(payments|instal+ments)\ of|(cuotas|parcelas|fois)(\ \w+){0,2}\ de|\brate\ da
    |\braten\ (von|à)|\bemi\ (from|starts\ at)|\bmonatlich(\ ab)?|每期)[\s:]*$",
);
static INSTALMENT_AFTER: Pattern = Pattern::new(
    r"^[\s*]*((/|(per|a|pro|im|par|al|por|в)\b)\s*(mo|mth|month|week|wk|monat|mois|mes|mês|mese|maand|mies|мес\w*)\b
    |mtl|monthly|monatlich|[x×]\ ?[0-9]{1,2}\ ?(months|rat|期))",
);
static SHIPPING_NAME: Pattern =
    Pattern::new(r"shipping|delivery|courier|versand|livraison|postage|spedizion|\benvio\b");
static SHIPPING_BEFORE: Pattern = Pattern::new(
    r"(shipping|delivery|postage|versand|lieferung|livraison|frais\ de\ port|env[ií]o|spedizion|consegna|verzend|bezorg
    |frete|dostaw|wysyłk|doprav|frakt|livrare|доставк|szállítás|kargo|משלוח|شحن|運費|运费|免運|送料|배송)[^.!|]*$
    |\b(orders?\ (over|above|of)|spend|over|above|acima\ de|superiore?s?\ a|powyżej)\ ?$",
);
/// Japanese and Korean shops print a free-shipping badge on the line of the price.
static FREE_SHIPPING_BEFORE: Pattern = Pattern::new(r"(送料無料|送料込み?|무료\ ?배송)\W*$");
static SHIPPING_AFTER: Pattern = Pattern::new(
    r"^\s*(以上|이상)|^\s*\(?(for\ |de\ |di\ )?(shipping|delivery|postage|versand\w*|livraison|env[ií]o|spedizione)(\)|$|\ fee|\ charge)",
);
static SAVING_NAME: Pattern = Pattern::new(
    r"\b(savings?|you\ ?save|save|coupon|voucher|cashback|points|loyalty|ecotax|(discount|reduction)\ (amount|value))\b",
);
static SAVING_BEFORE: Pattern = Pattern::new(
    r"(\b(save|savings?|save\ up\ to|sparen|spare|ersparnis|économie|économisez|ahorr\w+|risparmi\w*|bespaar|economi\w+
    |oszczędzasz|taniej\ o|ušetříte|discount|rabatt|скидка|экономия|выгода)|省|折價券?|現折)(\ de|\ of|\ sie)?[\s:：]*$
    |(^|\s)[-−]$",
);
static SAVING_AFTER: Pattern = Pattern::new(
    r"^\s*(off|cashback|voucher|coupon|rabatt|gespart|sparen|gutschein|korting|de\ (réduction|remise|descuento|desconto)|di\ sconto|offerts)\b",
);
static ADD_ON_NAME: Pattern =
    Pattern::new(r"warranty|insurance|garantie|protection\ plan|\badd\ ?ons?\b|gift\ ?wrap");
static ADD_ON_BEFORE: Pattern =
    Pattern::new(r"(\+|\b(zzgl\.?|pfand|deposit|dont|éco-?part\w*))[\s:]*$");
static MEMBER_NAME: Pattern =
    Pattern::new(r"\b(members?|club|clubcard|vip|subscription|trade\ in)\b");
static MEMBER_BEFORE: Pattern = Pattern::new(
    r"(\b((members?|club(card)?|vip)(\ price)?|(mitglieder|club)preis|prix\ (adhérent|membre|club)|precio\ socios?|medlemspris
    |по\ карте)|会員価格|會員價|会员价)[\s:：]*$",
);
static MEMBER_AFTER: Pattern = Pattern::new(
    r"^\s*\(?(for\ members|with\ (code|coupon|clubcard|trade-in)|clubcard\ price|по\ карте)\b",
);
static CONVERSION_BEFORE: Pattern = Pattern::new(
    r"(\b(approx(imately|\.)?|aprox(imadamente|\.)?|environ|circa|ungefähr)|≈)[\s:]*$",
);

pub fn find_exclusion(context: &Context) -> Option<Exclusion> {
    let Context { before, after, .. } = context;
    if context
        .outer_spans
        .iter()
        .any(|span| is_site_navigation(span))
    {
        Some(Exclusion::SiteNavigation)
    } else if context
        .outer_spans
        .iter()
        .any(|span| is_related_product(span))
    {
        Some(Exclusion::RelatedProduct)
    } else if is_struck_through(context)
        || context.has_own_name(&CROSSED_OUT_NAME)
        || CROSSED_OUT_BEFORE.is_match(before)
    {
        Some(Exclusion::CrossedOut)
    } else if context.has_own_name(&UNIT_NAME)
        || UNIT_BEFORE.is_match(before)
        || UNIT_AFTER.is_match(after)
    {
        Some(Exclusion::UnitPrice)
    } else if context.has_inner_name(&INSTALMENT_NAME)
        || INSTALMENT_BEFORE.is_match(before)
        || INSTALMENT_AFTER.is_match(after)
    {
        Some(Exclusion::Instalment)
    } else if context.has_own_name(&SHIPPING_NAME)
        || (SHIPPING_BEFORE.is_match(before) && !FREE_SHIPPING_BEFORE.is_match(before))
        || SHIPPING_AFTER.is_match(after)
    {
        Some(Exclusion::Shipping)
    } else if context.has_own_name(&SAVING_NAME)
        || SAVING_BEFORE.is_match(before)
        || SAVING_AFTER.is_match(after)
    {
        Some(Exclusion::Saving)
    } else if context.has_inner_name(&ADD_ON_NAME) || ADD_ON_BEFORE.is_match(before) {
        Some(Exclusion::AddOn)
    } else if context.has_own_name(&MEMBER_NAME)
        || MEMBER_BEFORE.is_match(before)
        || MEMBER_AFTER.is_match(after)
    {
        Some(Exclusion::MemberPrice)
    } else if CONVERSION_BEFORE.is_match(before) {
        Some(Exclusion::Conversion)
    } else {
        None
    }
}

fn is_site_navigation(span: &Span) -> bool {
    ["nav", "footer"].contains(&span.get_tag()) || NAVIGATION_NAME.is_match(span.get_name_words())
}

fn is_related_product(span: &Span) -> bool {
    is_link_to_other_page(span.element)
        || RELATED_NAME.is_match(span.get_name_words())
        || is_product_card(span)
}

/// A short element with a linked image, next to another of the same kind.
fn is_product_card(span: &Span) -> bool {
    let get_first_class = |element| read_attribute(element, "class").split_whitespace().next();
    let previous = span
        .element
        .prev_siblings()
        .take(3)
        .find_map(ElementRef::wrap);
    let next = span
        .element
        .next_siblings()
        .take(3)
        .find_map(ElementRef::wrap);
    span.range.len() <= MAX_CARD_BYTES
        && has_linked_image(span.element)
        && previous.into_iter().chain(next).any(|sibling| {
            sibling.value().name() == span.get_tag()
                && get_first_class(sibling) == get_first_class(span.element)
                && has_linked_image(sibling)
        })
}

fn has_linked_image(element: ElementRef) -> bool {
    let descendants = element
        .descendants()
        .take(MAX_CARD_NODE_COUNT)
        .filter_map(ElementRef::wrap);
    descendants
        .filter(|descendant| descendant.value().name() == "img")
        .any(|image| {
            image
                .ancestors()
                .take(4)
                .filter_map(ElementRef::wrap)
                .any(is_link_to_other_page)
        })
}

fn is_link_to_other_page(element: ElementRef) -> bool {
    let is_other_page =
        |href: &str| !href.is_empty() && !href.starts_with('#') && !href.starts_with("javascript:");
    element.value().name() == "a" && element.attr("href").is_some_and(is_other_page)
}

pub fn is_struck_through(context: &Context) -> bool {
    context.inner_spans.iter().any(|span| {
        ["del", "s", "strike"].contains(&span.get_tag())
            || read_attribute(span.element, "style").contains("line-through")
    })
}
