export const common = {
  problems: {
    TRY_AGAIN: '先ほどは完了できませんでした。もう一度お試しいただけます',
    OFFLINE: 'サービスに接続できませんでした。通信状況をご確認のうえ、もう一度お試しください',
    ABORTED: '処理が中断されました。もう一度お試しください',
    OUTCOME_UNKNOWN: '処理が完了したかどうか、まだ確認できていません',
  },
  wait: {
    seconds_other: '試行回数が多すぎます。{{count}}秒後にもう一度お試しください',
    minutes_other: '試行回数が多すぎます。{{count}}分後にもう一度お試しください',
    hours_other: '試行回数が多すぎます。{{count}}時間後にもう一度お試しください',
  },
  unknown: {
    leave: 'いったん閉じる',
    checking: '処理が完了したか確認しています…',
    overdue:
      '処理が完了したかどうか、引き続き確認しています。この画面を離れる場合は、オンラインに戻ってから結果をご確認ください。',
  },
  app: { name: 'Premium Car Booking', sandbox: 'テスト環境', offline: 'オフラインです。再接続しています…' },
  common: {
    back: '戻る',
    close: '閉じる',
    save: '保存',
    remove: '削除',
    keep: '削除しない',
    retry: '再試行',
    loading: '読み込み中',
    notLoaded: '読み込めませんでした',
    total: '合計',
    optional: '任意',
  },
  crash: {
    title: '問題が発生しました',
    hint: 'この画面を表示できませんでした。ご予約に影響はありません。',
    restart: '最初からやり直す',
  },
  discard: {
    title: '変更を破棄しますか？',
    body: '入力した内容は保存されていません。',
    stay: '編集を続ける',
    leave: '破棄',
  },
};
