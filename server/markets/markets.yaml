# Where rides can start, and what they cost. These rates, taxes and operators are examples: copy this
# file, put in your own, and point MARKETS_FILE at it. Amounts are in whole currency units (25.50).
# A pickup belongs to the first market that has it inside one of its circles.
# Text that riders read is one text for all, or { en, es, ja }, where a language that is left out gets the English.
# Chicago and London show the optional fields. Check a file with: npx premium-car-booking check-markets FILE

- id: new-york
  timezone: America/New_York
  countryCode: US
  currency: USD
  merchantAccountId: premium_usd
  operator:
    name: Premium Car New York LLC
    address: '1 Example Plaza, New York, NY 10001'
    phone: +1 212 555 0100
    taxId: 00-0000001
    email: help@example.com
    termsUrl: https://example.com/terms
    privacyUrl: https://example.com/privacy
  areas:
    - { name: The city with JFK and LaGuardia and Newark, lat: 40.7549, lng: -73.984, radiusKm: 50 }
  airports:
    - code: JFK
      name:
        en: John F. Kennedy International
        es: Aeropuerto John F. Kennedy
        ja: ジョン・F・ケネディ国際空港
      area: { lat: 40.6446, lng: -73.7858, radiusKm: 2 }
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
      terminals:
        - { code: 1, name: { en: Terminal 1, ja: ターミナル1 }, lat: 40.6428, lng: -73.7913 }
        - code: 4
          name: { en: Terminal 4, ja: ターミナル4 }
          lat: 40.6441
          lng: -73.7823
          meetingInstructions:
            en: Your chauffeur waits in the arrivals hall, beside the Welcome Center.
            es: Su chófer le espera en la sala de llegadas, junto al centro de bienvenida.
            ja: 到着ロビーのウェルカムセンター横でドライバーがお待ちします。
        - { code: 5, name: { en: Terminal 5, ja: ターミナル5 }, lat: 40.6458, lng: -73.7762 }
        - code: 8
          name: { en: Terminal 8, ja: ターミナル8 }
          lat: 40.6472
          lng: -73.7903
          meetingInstructions:
            en: Your chauffeur waits at the foot of the escalator to baggage claim.
            es: Su chófer le espera al pie de la escalera mecánica que lleva a la recogida de equipajes.
            ja: 手荷物受取所へ向かうエスカレーターの下でドライバーがお待ちします。
    - code: LGA
      name: { en: LaGuardia, ja: ラガーディア空港 }
      area: { lat: 40.7745, lng: -73.872, radiusKm: 1 }
    - code: EWR
      name:
        en: Newark Liberty International
        es: Aeropuerto de Newark
        ja: ニューアーク・リバティー国際空港
      area: { lat: 40.6905, lng: -74.1775, radiusKm: 1.6 }
  taxName: { en: Sales tax, es: Impuesto sobre ventas, ja: 売上税 }
  taxPercent: 8.875
  fees:
    - name: { en: Congestion surcharge, es: Recargo por congestión, ja: 混雑追加料金 }
      amount: 2.75
  rates:
    SEDAN: { base: 35, perKm: 2.9, gratuityPercent: 18 }
    SUV: { base: 50, perKm: 3.8, gratuityPercent: 18 }
    VAN: { base: 70, perKm: 4.6, gratuityPercent: 20 }
    STRETCH: { base: 110, perKm: 5.9, gratuityPercent: 20 }

- id: los-angeles
  timezone: America/Los_Angeles
  countryCode: US
  currency: USD
  merchantAccountId: premium_usd
  operator:
    name: Premium Car California LLC
    address: '1 Example Boulevard, Los Angeles, CA 90012'
    phone: +1 213 555 0100
    email: help@example.com
    termsUrl: https://example.com/terms
    privacyUrl: https://example.com/privacy
  areas:
    - { name: The city with LAX and Burbank and Long Beach, lat: 34.0522, lng: -118.2437, radiusKm: 65 }
  airports:
    - code: LAX
      name: { en: Los Angeles International, es: Aeropuerto de Los Ángeles, ja: ロサンゼルス国際空港 }
      area: { lat: 33.9425, lng: -118.4081, radiusKm: 1.5 }
    - code: BUR
      name: { en: Hollywood Burbank, ja: ハリウッド・バーバンク空港 }
      area: { lat: 34.1987, lng: -118.3567, radiusKm: 0.9 }
    - code: LGB
      name: { en: Long Beach, ja: ロングビーチ空港 }
      area: { lat: 33.8177, lng: -118.1496, radiusKm: 1 }
  taxPercent: 0
  fees:
    - name: { en: Booking fee, es: Cargo por reserva, ja: 予約手数料 }
      amount: 4
  rates:
    SEDAN: { base: 32, perKm: 2.6, gratuityPercent: 18 }
    SUV: { base: 46, perKm: 3.4, gratuityPercent: 18 }
    VAN: { base: 65, perKm: 4.2, gratuityPercent: 20 }
    STRETCH: { base: 100, perKm: 5.4, gratuityPercent: 20 }

- id: chicago
  timezone: America/Chicago
  countryCode: US
  currency: USD
  merchantAccountId: premium_usd
  operator:
    name: Premium Car Illinois LLC
    address: '1 Example Avenue, Chicago, IL 60601'
    phone: +1 312 555 0100
    email: help@example.com
    termsUrl: https://example.com/terms
    privacyUrl: https://example.com/privacy
  areas:
    - { name: The city with O'Hare and Midway, lat: 41.8781, lng: -87.6298, radiusKm: 50 }
  airports:
    - code: ORD
      name: { en: O'Hare International, es: Aeropuerto O'Hare, ja: オヘア国際空港 }
      area: { lat: 41.9786, lng: -87.9048, radiusKm: 2.2 }
    - code: MDW
      name: { en: Midway International, es: Aeropuerto Midway, ja: ミッドウェー国際空港 }
      area: { lat: 41.7868, lng: -87.7482, radiusKm: 1 }
  onDemand: false
  longestTripKm: 300
  extrasLimit: 150
  taxPercent: 0
  fees:
    - name: { en: City ground transportation tax, es: Impuesto municipal de transporte, ja: 市の陸上交通税 }
      amount: 3.5
    - name: { en: Booking fee, es: Cargo por reserva, ja: 予約手数料 }
      amount: 4
  rates:
    SEDAN:
      models: { en: E-Class or similar, es: Clase E o similar, ja: Eクラスまたは同等車 }
      base: 30
      perMile: 4
      minimum: 65
      gratuityPercent: 18
    SUV:
      models: { en: Escalade or similar, es: Escalade o similar, ja: エスカレードまたは同等車 }
      base: 44
      perMile: 5.3
      minimum: 85
      gratuityPercent: 18
    VAN:
      models: { en: Sprinter or similar, es: Sprinter o similar, ja: スプリンターまたは同等車 }
      base: 62
      perMile: 6.4
      minimum: 120
      gratuityPercent: 20
  flatFares:
    - between: [ORD, { lat: 41.8857, lng: -87.6278, radiusKm: 3 }] # Downtown
      prices: { SEDAN: 95, SUV: 125 }

- id: london
  timezone: Europe/London
  countryCode: GB
  currency: GBP
  merchantAccountId: premium_gbp
  threeDSecure: true
  operator:
    name: Premium Car London Ltd
    address: '1 Example Street, London W1A 1AA'
    phone: +44 20 7946 0100
    taxId: GB 123 4567 89
    licence:
      en: Private hire operator 000000
      es: Operador de vehículos con conductor 000000
      ja: ハイヤー事業者 000000
    email: help@example.com
    termsUrl: https://example.com/terms
    privacyUrl: https://example.com/privacy
  areas:
    - {
        name: The city with Heathrow and Gatwick and Luton and Stansted,
        lat: 51.5074,
        lng: -0.1278,
        radiusKm: 60,
      }
  airports:
    - code: LHR
      name: { en: Heathrow, ja: ヒースロー空港 }
      area: { lat: 51.47, lng: -0.4619, radiusKm: 2.3 }
      freeWaitingMinutes: 60
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
      terminals:
        - code: 2
          name: { en: Terminal 2, ja: ターミナル2 }
          lat: 51.4697
          lng: -0.4517
          meetingInstructions:
            en: Leave customs and keep left. Your chauffeur waits beside the information desk.
            es: Al salir de la aduana, siga por la izquierda. Su chófer le espera junto al mostrador de información.
            ja: 税関を出て左へお進みください。案内カウンターの横でドライバーがお待ちします。
        - code: 3
          name: { en: Terminal 3, ja: ターミナル3 }
          lat: 51.4712
          lng: -0.4573
          meetingInstructions:
            en: Your chauffeur waits in the arrivals hall, under the Meeting Point sign.
            es: Su chófer le espera en la sala de llegadas, bajo el letrero del punto de encuentro.
            ja: 到着ロビーのミーティングポイントの看板の下でドライバーがお待ちします。
        - code: 4
          name: { en: Terminal 4, ja: ターミナル4 }
          lat: 51.4589
          lng: -0.4465
          meetingInstructions:
            en: Your chauffeur waits at the barrier opposite the customs exit.
            es: Su chófer le espera en la barrera, frente a la salida de la aduana.
            ja: 税関出口の正面にある柵の前でドライバーがお待ちします。
        - code: 5
          name: { en: Terminal 5, ja: ターミナル5 }
          lat: 51.4723
          lng: -0.4877
          meetingInstructions:
            en: Leave customs and turn right. Your chauffeur waits at Meeting Point South.
            es: Al salir de la aduana, gire a la derecha. Su chófer le espera en el punto de encuentro sur.
            ja: 税関を出て右へお進みください。南側のミーティングポイントでドライバーがお待ちします。
    - code: LGW
      name: { en: Gatwick, ja: ガトウィック空港 }
      area: { lat: 51.1565, lng: -0.172, radiusKm: 1.4 }
      freeWaitingMinutes: 60
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
      terminals:
        - code: N
          name: { en: North Terminal, es: Terminal Norte, ja: 北ターミナル }
          lat: 51.1611
          lng: -0.1773
        - code: S
          name: { en: South Terminal, es: Terminal Sur, ja: 南ターミナル }
          lat: 51.1564
          lng: -0.1614
    - code: LCY
      name: { en: London City, es: Ciudad de Londres, ja: ロンドン・シティ空港 }
      area: { lat: 51.5048, lng: 0.0495, radiusKm: 0.5 }
      freeWaitingMinutes: 60
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
    - code: STN
      name: { en: Stansted, ja: スタンステッド空港 }
      area: { lat: 51.888, lng: 0.251, radiusKm: 1.6 }
      freeWaitingMinutes: 60
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
    - code: LTN
      name: { en: Luton, ja: ルートン空港 }
      area: { lat: 51.8783, lng: -0.3747, radiusKm: 1 }
      freeWaitingMinutes: 60
      meetingInstructions:
        en: Your chauffeur waits with a name sign in the arrivals hall.
        es: Su chófer le espera en la sala de llegadas con un cartel con su nombre.
        ja: 到着ロビーでドライバーがお名前を掲げてお待ちします。
  taxName: { en: VAT, es: IVA, ja: 付加価値税 }
  taxPercent: 20
  fees: 0
  rates:
    SEDAN: { base: 30, perKm: 2.4, gratuityPercent: 10 }
    SUV: { base: 42, perKm: 3.1, gratuityPercent: 10 }
    VAN: { base: 55, perKm: 3.6, gratuityPercent: 12.5 }
    STRETCH: { base: 90, perKm: 4.8, gratuityPercent: 12.5 }

- id: tokyo
  timezone: Asia/Tokyo
  countryCode: JP
  currency: JPY
  merchantAccountId: premium_jpy
  operator:
    name: { en: Premium Car Tokyo K.K., ja: プレミアムカー東京株式会社 }
    address:
      en: '1-1 Example, Chiyoda, Tokyo 100-0005'
      es: '1-1 Example, Chiyoda, Tokio 100-0005'
      ja: 〒100-0005 東京都千代田区見本1-1
    phone: +81 3 5555 0100
    taxId: T0000000000001
    email: help@example.com
    termsUrl: https://example.com/terms
    privacyUrl: https://example.com/privacy
  areas:
    - { name: The city with Haneda, lat: 35.6812, lng: 139.7671, radiusKm: 45 }
    - { name: Narita, lat: 35.772, lng: 140.3929, radiusKm: 15 }
  airports:
    - code: HND
      name: { en: Haneda, ja: 羽田空港 }
      area: { lat: 35.5494, lng: 139.7798, radiusKm: 1.6 }
      meetingInstructions:
        en: Your chauffeur waits in the arrivals lobby.
        es: Su chófer le espera en el vestíbulo de llegadas.
        ja: 到着ロビーでお名前を掲げてお待ちします。
      terminals:
        - { code: 1, name: { en: Terminal 1, ja: 第1ターミナル }, lat: 35.5489, lng: 139.7842 }
        - { code: 2, name: { en: Terminal 2, ja: 第2ターミナル }, lat: 35.5508, lng: 139.7883 }
        - { code: 3, name: { en: Terminal 3, ja: 第3ターミナル }, lat: 35.5444, lng: 139.7686 }
    - code: NRT
      name: { en: Narita International, es: Aeropuerto de Narita, ja: 成田国際空港 }
      area: { lat: 35.769, lng: 140.388, radiusKm: 2 }
  taxName: { en: Consumption tax, es: Impuesto al consumo, ja: 消費税 }
  taxPercent: 10
  fees: 0
  rates:
    SEDAN: { base: 6000, perKm: 480, gratuityPercent: 0 }
    SUV: { base: 8000, perKm: 600, gratuityPercent: 0 }
    VAN: { base: 9500, perKm: 700, gratuityPercent: 0 }
    STRETCH: { base: 16000, perKm: 980, gratuityPercent: 0 }
