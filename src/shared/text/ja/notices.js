export const notices = {
  notifications: {
    title: '通知',
    off: 'この端末では通知がオフになっています。下のボタン、または端末の設定にあるこのアプリの「通知」からオンにできます。オフの間も、アプリを開くと最新の状況に更新されます。',
    turnOn: '通知をオンにする',
    unavailable: 'このバージョンのアプリでは通知を表示できません。アプリを開くと最新の状況に更新されます。',
    inBrowser:
      '通知を受け取るには、スマートフォンのアプリにログインして通知を許可してください。ブラウザでは、このページを開くと最新の状況に更新されます。',
    email: 'メール',
    bookingEmails: '予約の確認と変更',
    alwaysMailed:
      'フライトのお知らせを含み、カレンダーの予定が添付されます。お支払いに関するメールと、当社による時刻変更やキャンセルのお知らせは常にお送りします。',
    alwaysPushed:
      '当社によるお迎え時刻やドライバーの変更、待機料金や無断キャンセル料の発生は、常にお知らせします。',
    when: '通知するタイミング',
    kinds: {
      confirmed: '予約の確定',
      flight: 'フライトの変更',
      assigned: 'ドライバーの決定',
      enRoute: 'お迎えへの出発',
      arrived: '車両の到着',
      completed: '乗車の完了',
      cancelled: '予約のキャンセル',
      message: 'ドライバーからのメッセージ',
      payment: '対応が必要なお支払い',
    },
  },
  chauffeurChanges: {
    NOBODY: 'ドライバーが交代します。予約はそのまま有効です。',
    CHAUFFEUR: 'ドライバーが交代しました。新しい担当は{{name}}です。',
    CAR: '車両が変更になりました。担当は引き続き{{name}}です。',
  },
  messages: {
    title: 'メッセージ',
    empty: 'メッセージはまだありません',
    forGuest: '{{name}}様のご予約',
    emptyHint: 'ドライバーとのメッセージは、配車センターが中継します。',
    field: 'メッセージを入力',
    send: '送信',
    limits: '1通{{length}}文字、1分間に{{perMinute}}通、1回の乗車で{{perRide}}通まで送れます。',
    openUntil: 'お忘れ物のご連絡のため、{{time}}までメッセージを送れます。',
    from: { RIDER: '自分：{{text}}', CHAUFFEUR: 'ドライバー：{{text}}' },
    states: {
      WAITING: '接続が戻りしだい送信します',
      LIMITED: '短時間に多く送信されたため、まもなく送信します',
      SENT: '送信済み',
      FAILED: '届きませんでした',
    },
    discard: '削除',
    quickReplies: '定型文',
    quick: {
      coming: '今向かっています',
      here: '乗車地にいます',
      where: '今どちらですか？',
      late: 'あと5分お待ちください',
      lost: '車内に忘れ物をしました',
      thanks: 'ありがとうございました',
    },
  },
  mail: {
    answer: {
      subject: '予約 {{reference}} に関するお問い合わせ',
      asked: 'お問い合わせ内容：',
      push: '回答をお送りしました。開いてご確認ください。',
    },
    entryRemoved: {
      subject: '予約 {{reference}} をカレンダーから削除しました',
      text: 'このメールにより、このアドレスにお送りしたカレンダーの予定が削除されます。',
    },
    codes: {
      desk: {
        subject: 'Premium Car デスクのログインコード',
        lead: 'デスクのログインコードは {{code}} です。',
      },
      signIn: {
        subject: 'Premium Car ログインコード',
        lead: 'ログインコードは {{code}} です。',
      },
      email: {
        subject: 'Premium Car メールアドレス変更用コード',
        lead: 'このアドレスの確認コードは {{code}} です。',
      },
      deletion: {
        subject: 'Premium Car アカウント削除用コード',
        lead: 'アカウント削除用のコードは {{code}} です。',
      },
      terms:
        '有効期間は{{minutes}}分で、1回のみ使えます。お心当たりがない場合は、このメールを破棄してください。',
    },
    letters: {
      passkeyAdded: {
        subject: 'Premium Car アカウントにパスキーが追加されました',
        text: '新しいパスキーでアカウントにログインできるようになりました。\n\nお心当たりがない場合は、メールのコードでログインし、プロフィールの「ほかの端末からログアウト」で、ご自身のパスキーだけを残してください。',
      },
      emailChanged: {
        subject: 'Premium Car のメールアドレスが変更されました',
        text: 'アカウントのメールアドレスが {{email}} に変更され、他の端末はログアウトされました。\n\nお心当たりがない場合は、至急ご連絡ください。連絡先は、ログイン画面の「ヘルプ」にあります。',
      },
      farewell: {
        subject: 'Premium Car アカウントの削除を受け付けました',
        text: 'アカウント削除のご依頼を受け付けました。すべての端末でログアウトされ、今後の予約はキャンセルされました。\n\n過去24時間の乗車の通行料など、未払いの料金は先にカードへ請求されます。法令で保存が必要な金額の記録を除き、お客様の情報は30日以内に消去されます。',
      },
    },
    fact: '{{label}}：{{value}}',
    calendar: '{{place}}への送迎',
    localTime: '{{time}}（現地時間）',
    minutes: '{{minutes}}分',
    notKnown: '未定',
    meeting: '待ち合わせ',
    ride: {
      reference: '予約番号',
      receipt: '領収書番号',
      pickup: '乗車地',
      dropoff: '降車地',
      time: '日時',
      passenger: '乗車される方',
      flight: '便名',
      vehicle: '車種',
      terminal: 'ターミナル',
      sign: 'ボードのお名前',
      freeWaiting: '無料待機時間',
    },
  },
  notices: {
    forGuest: '{{name}}様のご乗車：{{title}}',
    booked: {
      title: 'ご予約を承りました',
      price: '料金は定額の{{total}}で、乗車後に請求します。',
      free: '{{time}}（現地時間）まで無料でキャンセルできます。',
      freeToLanding: '{{time}}（現地時間）か、便の到着の、どちらか遅い方まで無料でキャンセルできます。',
      follows: '{{flight}}便の運航状況に合わせて、追加料金なしでお迎え時刻を調整します。',
      unfollowed:
        '{{flight}}便の運航状況は追跡していません。便が見つかるまで、お迎え時刻は変わりません。到着までの待機は無料です。',
      CANCELLED: '{{flight}}便は欠航と発表されています。このご予約は無料でキャンセルできます。',
      DIVERTED: '{{flight}}便は目的地が変更されています。このご予約は無料でキャンセルできます。',
    },
    edited: { title: 'ご予約を変更しました' },
    receipt: { title: '領収書', text: '{{amount}}を{{brand}}（末尾{{last4}}）に請求しました。' },
    waiting: {
      title: '無料待機はあと5分で終了します',
      text: '{{time}}まで無料でお待ちします。お時間がかかる場合は、電話またはメッセージでお知らせください。',
    },
    flightMoved: {
      title: 'フライトに合わせてお迎え時刻を変更しました',
      text: '{{flight}}便の到着時刻が変わったため、お迎えは{{time}}（現地時間）になります。料金は変わりません。',
    },
    flightCancelled: {
      title: 'ご搭乗便が欠航と報告されています',
      text: '{{flight}}便は欠航と報告されています。ご予約はそのまま残っており、無料でキャンセルできます。',
    },
    flightBack: {
      title: 'ご搭乗便が運航されることになりました',
      text: '{{flight}}便は再び到着予定となり、お迎えは{{time}}（現地時間）です。キャンセルは引き続き無料です。',
    },
    flightDiverted: {
      title: 'ご搭乗便の目的地が変更されました',
      text: '{{flight}}便の目的地が変更されました。ご予約はそのまま残っており、無料でキャンセルできます。',
    },
    terminal: {
      title: '待ち合わせ場所が変わりました',
      text: '{{flight}}便は{{place}}に到着します。ドライバーもそちらでお待ちします。',
    },
    confirmed: {
      title: '予約が確定しました',
      text: '{{time}}に{{place}}へお迎えにあがります。',
      soon: '{{place}}付近でドライバーを手配しています。',
    },
    assigned: {
      title: 'ドライバーが決まりました',
      text: '担当は{{chauffeur}}です。車両は{{car}}、ナンバーは{{plate}}です。',
    },
    newChauffeur: {
      title: 'ドライバーが変更になりました',
      text: '新しい担当は{{chauffeur}}です。車両は{{car}}、ナンバーは{{plate}}です。',
    },
    newCar: {
      title: '車両が変更になりました',
      text: '{{chauffeur}}が別の車両で伺います。車両は{{car}}、ナンバーは{{plate}}です。',
    },
    enRoute: {
      title: 'ドライバーが向かっています',
      text: '車両は{{place}}へ向かっています。',
    },
    arrived: {
      title: 'ドライバーが到着しました',
      text: '{{chauffeur}}がお待ちしています。車両は{{car}}、ナンバーは{{plate}}です。',
    },
    completed: {
      title: '乗車が完了しました',
      text: 'ご利用ありがとうございました。',
    },
    cancelled: {
      title: '予約がキャンセルされました',
      fee: 'キャンセル料は{{fee}}です。',
    },
    noShow: {
      title: 'ドライバーがお客様にお会いできませんでした',
      text: 'この予約は不乗車として終了しました。',
      fee: '不乗車料は{{fee}}です。',
    },
    notCharged: '請求は発生しておらず、カードの仮押さえは解除されます。',
    message: {
      title: 'ドライバーからのメッセージ',
    },
    declined: {
      title: '別のカードが必要です',
      open: '{{brand}}（末尾{{last4}}）で{{amount}}を仮押さえできませんでした。{{time}}（現地時間）までにアプリで予約を開き、別のカードを選んでください。お手続きがない場合、予約は無料でキャンセルされます。',
      closed:
        '{{brand}}（末尾{{last4}}）に{{amount}}を請求できませんでした。アプリで予約を開き、別のカードを選んでください。',
      assigned:
        '{{brand}}（末尾{{last4}}）で{{amount}}を仮押さえできませんでした。お早めにアプリで予約を開き、別のカードを選んでください。',
    },
    authenticate: {
      title: 'お支払いに本人認証が必要です',
      open: '{{brand}}（末尾{{last4}}）で{{amount}}を仮押さえするには本人認証が必要です。{{time}}（現地時間）までにアプリで予約を開き、認証してください。お手続きがない場合、予約は無料でキャンセルされます。',
      closed:
        '{{brand}}（末尾{{last4}}）で{{amount}}をお支払いいただくには本人認証が必要です。アプリで予約を開き、認証してください。',
      assigned:
        '{{brand}}（末尾{{last4}}）で{{amount}}を仮押さえするには本人認証が必要です。お早めにアプリで予約を開き、認証してください。',
    },
    unassigned: {
      title: 'ドライバーが変更になります',
      text: 'ご予約はそのままです。新しいドライバーが決まり次第お知らせします。',
    },
    moved: {
      title: 'お迎えの時刻が変わりました',
      text: 'お迎えは{{time}}（現地時間）に変更されました。料金は変わりません。',
    },
    refund: {
      title: '返金しました',
      text: '{{brand}}（末尾{{last4}}）に{{amount}}を返金しました。明細への反映には数日かかることがあります。',
      anotherWay:
        '{{brand}}（末尾{{last4}}）には返金できなかったため、{{amount}}を別の方法でお返ししました。',
    },
    extras: {
      title: '追加料金が発生しました',
      text: '通行料、待機料金、立ち寄り料金として{{amount}}を{{brand}}（末尾{{last4}}）に請求しました。',
    },
    corrected: {
      title: '追加料金を訂正しました',
      text: '取り消した請求に代えて、{{amount}}を{{brand}}（末尾{{last4}}）に請求しました。',
    },
    voided: {
      title: '領収書を訂正しました',
      text: '{{amount}}の請求を確定前に取り消しました。明細には数日間表示されることがあります。',
    },
    waived: {
      title: 'これ以上のお支払いはありません',
      text: 'この乗車の未払い分は免除されました。',
    },
    expiry: {
      title: '乗車日より前にカードの有効期限が切れます',
      text: '{{brand}}（末尾{{last4}}）は乗車日より前に有効期限が切れます。アプリで予約を開き、別のカードを選んでください。',
    },
  },
};
