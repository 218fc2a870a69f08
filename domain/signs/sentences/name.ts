import type { Statement } from './topics';

/** What is left of a title without these is the car park's own name. */
const GENERIC =
  /時間貸し?|有料|コイン|お客様|一般|専用|駐車場?|パーキング|・?メーター|料金表?|ご?案内|ご?利用|24時間|営業|coin|parking|hourly|rates?|fees?|[\s\d(){}・の]|^p/g;
const NOT_A_NAME = /会社|管理|運営|連絡|tel|[a-z]+ [a-z]+ [a-z]+ [a-z]/;

export const findName = (statements: readonly Statement[]): Statement | undefined =>
  statements.find(
    ({ text, topic }) => topic === 'name' && !NOT_A_NAME.test(text) && text.replace(GENERIC, '').length > 1,
  );
