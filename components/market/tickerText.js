export const nameOf = (ticker, language) => (language === 'th' ? ticker.nameTh : ticker.nameEn);

export const sectorOf = (ticker, language) =>
  language === 'th' ? ticker.sectorTh : ticker.sectorEn;
