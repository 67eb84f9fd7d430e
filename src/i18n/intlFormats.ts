// Constructing an Intl formatter calls into the platform's ICU on Hermes, so instances are cached.
function createFormatCache<Options, Format>(
  Constructor: new (locale: string, options: Options) => Format,
): (locale: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const format = formats.get(key) ?? new Constructor(locale, options);
    formats.set(key, format);
    return format;
  };
}

export const getNumberFormat = createFormatCache<Intl.NumberFormatOptions, Intl.NumberFormat>(
  Intl.NumberFormat,
);
export const getDateTimeFormat = createFormatCache<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>(
  Intl.DateTimeFormat,
);
