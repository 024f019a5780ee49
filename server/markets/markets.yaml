# Where rides can start, and what they cost. These rates, taxes and operators are examples: copy this
# file, put in your own, and point MARKETS_FILE at it. Amounts are in whole currency units (25.50).
# A pickup belongs to the first market that has it inside one of its circles.

- id: new-york
  timezone: America/New_York
  countryCode: US
  currency: USD
  merchantAccountId: premium_usd
  operator: { name: Premium Car New York LLC, address: '1 Example Plaza, New York, NY 10001' }
  areas:
    - { name: The city with JFK and LaGuardia and Newark, lat: 40.7549, lng: -73.984, radiusKm: 50 }
  taxPercent: 8.875
  fees: 2.75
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
  operator: { name: Premium Car California LLC, address: '1 Example Boulevard, Los Angeles, CA 90012' }
  areas:
    - { name: The city with LAX and Burbank and Long Beach, lat: 34.0522, lng: -118.2437, radiusKm: 65 }
  taxPercent: 0
  fees: 4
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
  operator: { name: Premium Car Illinois LLC, address: '1 Example Avenue, Chicago, IL 60601' }
  areas:
    - { name: The city with O'Hare and Midway, lat: 41.8781, lng: -87.6298, radiusKm: 50 }
  taxPercent: 0
  fees: 7.5
  rates:
    SEDAN: { base: 30, perKm: 2.5, gratuityPercent: 18 }
    SUV: { base: 44, perKm: 3.3, gratuityPercent: 18 }
    VAN: { base: 62, perKm: 4, gratuityPercent: 20 }
    STRETCH: { base: 95, perKm: 5.2, gratuityPercent: 20 }

- id: london
  timezone: Europe/London
  countryCode: GB
  currency: GBP
  merchantAccountId: premium_gbp
  operator: { name: Premium Car London Ltd, address: '1 Example Street, London W1A 1AA' }
  areas:
    - {
        name: The city with Heathrow and Gatwick and Luton and Stansted,
        lat: 51.5074,
        lng: -0.1278,
        radiusKm: 60,
      }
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
  operator: { name: Premium Car Tokyo K.K., address: '1-1 Example, Chiyoda, Tokyo 100-0005' }
  areas:
    - { name: The city with Haneda, lat: 35.6812, lng: 139.7671, radiusKm: 45 }
    - { name: Narita, lat: 35.772, lng: 140.3929, radiusKm: 15 }
  taxPercent: 10
  fees: 0
  rates:
    SEDAN: { base: 6000, perKm: 480, gratuityPercent: 0 }
    SUV: { base: 8000, perKm: 600, gratuityPercent: 0 }
    VAN: { base: 9500, perKm: 700, gratuityPercent: 0 }
    STRETCH: { base: 16000, perKm: 980, gratuityPercent: 0 }
