/**
 * English status words, each with its stems in languages that have no vocabulary: Italian, Dutch,
 * Portuguese, Nordic, Polish, Turkish, Indonesian, Russian, Chinese, Japanese and Korean. The first
 * match wins, so an ending comes before the stage that it may name.
 */
const STEMS = {
  not: /^(?:niet|geen|nog|inte|ikke|ingen|brak|belum|tidak|yok|не|нет|без)$/,
  rejected:
    /^(?:rifiut|respint|scartat|afgewez|afwijz|avslag|afslag|nekad|odrzuc|odmow|olumsuz|redded|ditolak|отказ|отклон|відмов)|拒|挂|未通过|淘汰|不採用|不合格|見送|불합격|탈락/,
  saved: /^(?:salvat|opgeslagen|sparad|zapisan|kayded|сохран)|[未待]投|未応募|예정|미지원/,
  interview:
    /^(?:colloqui|intervju|rozmow|mulakat|gorusme|wawancara|собесед|интервью|співбесід)|gesprek|samtale|面[试試接]|[一二三终]面|笔试|면접/,
  applied:
    /^(?:inviat|candidat(?:[ao]|ei)|gesollicit|verstuurd|verzonden|(?:an)?sokt|skickad|sendt|wyslan|(?:za)?aplikow|basvur|gonderil|alindi|dilamar|melamar|terkirim|отклик|отправ|подан)|已投|已申[请請]|応募済|지원|제출/,
};

/** Returns the English status word that the unknown `word` probably means. */
export function translateStatusWord(word: string): string | undefined {
  return Object.entries(STEMS).find(([, pattern]) => pattern.test(word))?.[0];
}
