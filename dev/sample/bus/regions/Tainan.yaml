operators:
  10001:
    name: 府城客運 | TainanCityBus
  16233:
    name: 漢程客運 | Han-Cheng Bus Co., Ltd.

routes:
  - id: 1901
    name: 雙層巴士 | Sightseeing Bus
    operators: [10001]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 190101
        direction: 2
        stops: |
          臺南火車站(成功路A) 赤崁樓 中正商圈 安平漁人碼頭 億載金城 小西門(西門路)
          孔廟(臺灣文學館、臺南市美術館1館) 臺南火車站(成功路A)

  - id: 1413
    name: 橘13 | O13
    operators: [16233]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 141301
        direction: 0
        stops: |
          臺南轉運站 公園南路 小東路 成功大學 成大醫院(小東路) 無障礙福利之家 光明街口 四份子
          臺灣銀行 高雄榮總臺南分院(小東路) 影劇三村 漢聲電台 麻豆轉運站
      - id: 141302
        direction: 1
        stops: |
          麻豆轉運站 漢聲電台 影劇三村 高雄榮總臺南分院(小東路) 臺灣銀行 四份子 光明街口
          無障礙福利之家 成大醫院(小東路) 成功大學 小東路 公園南路 臺南轉運站

places: |
  22.99751,120.21067 臺南火車站(成功路A) Tainan Train Station(Chenggong Rd. A)
  22.99698,120.20231 赤崁樓 Chihkan Tower
  22.99319,120.19678 中正商圈 Jhongjheng Commercial District
  22.99721,120.16352 安平漁人碼頭 Anping Fisherman’s Wharf
  22.98907,120.16013 億載金城 Eternal Golden Castle
  22.98881,120.19761 小西門(西門路) Siaosimen(Simen Rd.)
  22.99145,120.20498 孔廟(臺灣文學館、臺南市美術館1館) Confucius Temple(Museum of Taiwan Literature、Tainan Art Museum 1 Bldg.)
  23.00202,120.20928 臺南轉運站 Tainan Bus Station
  23.00073,120.21010 公園南路 Gong-Yuan South Rd.
  23.00123,120.21587 小東路 Siaodong Rd.
  23.00100,120.21803 成功大學 National Cheng Kung University
  23.00079,120.22140 成大醫院(小東路) Cheng Kung University Hospital(Siaodong Rd.)
  23.00046,120.22529 無障礙福利之家 Home for the Disabled
  22.99954,120.22902 光明街口 Guangming St. Intersection
  22.99865,120.23239 四份子 Sihfenzih
  22.99847,120.23597 臺灣銀行 Bank of Taiwan
  22.99848,120.23875 高雄榮總臺南分院(小東路) Kaohsiung Veterans General Hospital Tainan Branch(Siaodong Rd.)
  22.99864,120.24324 影劇三村 Ying-Jyu 3rd Village
  22.99865,120.24588 漢聲電台 Voice of Han Broadcasting Network
  23.18557,120.23917 麻豆轉運站 Madou Bus Station
