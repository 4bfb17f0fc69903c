export const forms = {
  saveAndAddAnother: "Save and add another",
  added: "Added. Ready for the next one.",
  currency: {
    title: "Currency",
    button: "Currency, {{currency}}",
    search: "Search all currencies",
    noMatch: "No currency matches that.",
  },
  chooseDate: "Choose a date",
  yearUnknown: "I don't know the year",
  paste: "Paste link",
  urlPlaceholder: "shop.example/item",
  errors: {
    required: "Fill this in to continue.",
    tooLong: "Use {{maxLength, number}} characters or fewer.",
    email: "Enter an email address like sam@example.com.",
    url: "Enter a web link like shop.example/item.",
    date: "Choose a date.",
    integer: "Enter a whole number from {{min}} to {{max}}.",
    money: {
      invalid: "Enter an amount like {{example}}.",
      ambiguousAmount: "That could be read two ways. Write it like {{example}}.",
      ambiguousCurrency: "Several currencies use that symbol. Choose one from the list.",
      tooPrecise: "That has too many decimals for {{currency}}.",
      tooLarge: "That amount is too large.",
    },
  },
} as const;
