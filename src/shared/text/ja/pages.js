export const pages = {
  pages: {
    languageName: '日本語',
    languages: '言語',
    tooMany: '試行回数が多すぎます。{{when}}にもう一度お試しください',
  },
  deletionPage: {
    title: 'アカウントの削除',
    intro: 'アプリは必要ありません。メールでコードをお送りし、削除の影響をご確認いただいてから手続きします。',
    noSuchPage: 'そのページはありません。アカウントの削除は、こちらから始めてください。',
    continue: '次へ',
    otherAddress: '別のアドレスを使う',
    noAccountTitle: 'アカウントがありません',
    noAccount: '{{email}} のアカウントはないため、削除するものはありません。',
    account: '{{email}} のアカウントを削除します。',
    doneTitle: '削除を受け付けました',
    done: 'データは30日以内に消去されます。確認のメールをお送りします。',
  },
};
