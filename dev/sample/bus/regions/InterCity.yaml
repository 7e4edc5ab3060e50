operators:
  39:
    name: 首都客運 | Capital Bus Co., Ltd.
    phone: 0800-000-866
    url: http://www.capital-bus.com.tw
  35:
    name: 葛瑪蘭客運 | Kamalan Bus Co., Ltd.
    url: https://www.kamalan.com.tw
  45:
    name: 國光客運 | Kuo-Kuang Bus Co., Ltd.
    phone: 0800-010-138
    url: http://www.kingbus.com.tw
  49:
    name: 大有巴士 | Citiair Bus Co., Ltd.
    phone: 0800-088-626
    url: http://www.airbus.com.tw
  34:
    name: 統聯客運 | United Highway Bus Co., Ltd.
    url: https://www.ubus.com.tw
  13:
    name: 新竹客運 | Hsinchu Bus Co., Ltd.
  41:
    name: 三重客運 | San Chung Bus Co., Ltd.
    phone: 0800-090-607
    url: http://www.sanchung-bus.com.tw
  28:
    name: 高雄客運 | Kaohsiung Bus Co., Ltd.
  29:
    name: 屏東客運 | Pingtung Bus Co., Ltd.

routes:
  - id: 1571
    name: 1571
    from: 宜蘭 | Yilan
    to: 臺北 | Taipei
    operators: [39]
    road: freeway
    fare: 140
    patterns:
      - id: 157101
        direction: 0
        headsign: 宜蘭市→國道5號高速公路→臺北市信義區 | Yilan City→National Freeway No. 5→Xinyi Dist. Taipei City
        minutes: 60
        trips: { daily: 05:00-23:00/30 }
        stops: |
          宜蘭轉運站↑ 24.7437,121.7615 24.7374,121.7819 24.7593,121.7781 壯圍↑ 24.863,121.787
          25.031,121.634 25.002,121.593 捷運台北101/世貿站(信義)↓ 市府轉運站↓
      - id: 157102
        direction: 1
        headsign: 臺北市信義區→國道5號高速公路→宜蘭市 | Xinyi Dist. Taipei City→National Freeway No. 5→Yilan City
        minutes: 60
        trips: { daily: 06:00-23:30/30 }
        stops: |
          市府轉運站↑ 25.003,121.579 25.03,121.634 24.862,121.787 壯圍↓ 24.7592,121.7778
          24.7387,121.7814 24.7439,121.7619 宜蘭轉運站↓
      - id: 1571A1
        direction: 0
        name: 1571A
        headsign: 宜蘭市→國道5號高速公路→臺北市信義區[假日路線] | Yilan City→National Freeway No. 5→Xinyi Dist. Taipei City(Holiday Line)
        minutes: 65
        trips: { weekends: 06:15-20:15/60 }
        stops: |
          宜蘭轉運站↑ 24.737,121.782 24.861,121.788 25.031,121.634 25.002,121.593
          捷運台北101/世貿站(信義)↓ 市府轉運站↓
      - id: 1571A2
        direction: 1
        name: 1571A
        headsign: 臺北市信義區→國道5號高速公路→宜蘭市[假日路線] | Xinyi Dist. Taipei City→National Freeway No. 5→Yilan City(Holiday Line)
        minutes: 55
        trips: { weekends: 07:15-21:15/60 }
        stops: |
          市府轉運站↑ 25.061,121.62 24.992,121.654 24.861,121.787 壯圍↓ 24.7592,121.7778
          24.7387,121.7814 24.7439,121.7619 宜蘭轉運站↓

  - id: 1916
    name: 1916
    from: 宜蘭 | Yilan
    to: 板橋 | Banqiao
    operators: [35]
    road: freeway
    fare: 150
    alert:
      title: 雪山隧道夜間養護，班次可能延誤
      description: 每日 22:00 起隧道封閉一線車道，行車時間約增加 15 分鐘。
    patterns:
      - id: 191601
        direction: 0
        headsign: 宜蘭→國道5號→國道3號→板橋客運站 | Yilan→National Freeway No. 5→National Freeway No. 3→Banqiao Bus Station
        minutes: 90
        trips: { daily: 05:20-22:20/60 }
        stops: |
          宜蘭轉運站↑ 24.7437,121.7615 24.7374,121.7819 24.7593,121.7781 壯圍↑ 24.859,121.789
          25.028,121.637 25.036,121.619 25.002,121.593 捷運科技大樓站↓ 25.0449,121.5439
          臺北車站(鄭州)↓ 25.048,121.51 25.034,121.505 25.033,121.496 板橋客運站↓
      - id: 191602
        direction: 1
        headsign: 板橋客運站→國道3號→國道5號→宜蘭 | Banqiao Bus Station→National Freeway No. 3→National Freeway No. 5→Yilan
        minutes: 105
        trips: { daily: 06:20-22:20/60 }
        stops: |
          板橋客運站↑ 25.018,121.464 25.015,121.467 25.033,121.496 25.034,121.505 25.05,121.51
          臺北轉運站↑ 25.0509,121.5171 25.0484,121.5365 25.0334,121.5376 25.0333,121.5435
          捷運科技大樓站↑ 25.002,121.597 25.027,121.606 25.028,121.636 24.86,121.788 壯圍↓
          24.7592,121.7778 24.7387,121.7814 24.7439,121.7619 宜蘭轉運站↓
      - id: 1916A1
        direction: 0
        name: 1916A
        headsign: 宜蘭→國道5號→國道3號→臺北轉運站 | Yilan→National Freeway No. 5→National Freeway No. 3→Taipei Bus Station
        minutes: 75
        trips: { daily: 05:50-22:50/60 }
        stops: |
          宜蘭轉運站↑ 24.7437,121.7614 24.7374,121.7819 24.7597,121.7781 壯圍↑ 24.859,121.789
          25.028,121.637 25.036,121.619 25.002,121.593 捷運科技大樓站↓ 25.0449,121.5439
          25.045,121.535 臺北轉運站↓
      - id: 1916A2
        direction: 1
        name: 1916A
        headsign: 臺北轉運站→國道3號→國道5號→宜蘭 | Taipei Bus Station→National Freeway No. 3→National Freeway No. 5→Yilan
        minutes: 75
        trips: { daily: 06:25-22:25/30 23:50 }
        stops: |
          臺北轉運站↑ 25.0509,121.5171 25.0484,121.5365 25.0334,121.5376 25.0333,121.5435
          捷運科技大樓站↑ 25.002,121.597 25.027,121.606 25.028,121.636 24.86,121.788 壯圍↓
          24.7583,121.7779 24.7387,121.7814 24.7439,121.7619 宜蘭轉運站↓

  - id: 1878
    name: 1878
    from: 臺北 | Taipei
    to: 宜蘭 | Yilan
    operators: [45]
    road: freeway
    fare: 135
    patterns:
      - id: 187801
        direction: 0
        headsign: 圓山→南港→宜蘭 | Yuanshan→Nangang→Yilan
        minutes: 80
        trips: { daily: 05:40-21:40/60 }
        stops: |
          圓山轉運站(玉門)↑ 25.072,121.514 25.076,121.514 25.071,121.574 石潭公園(成功)↑
          25.0514,121.5954 南港轉運站東站↑ 25.0531,121.6163 捷運南港展覽館站(經貿二)↑
          24.984,121.661 24.86,121.788 壯圍↓ 24.7592,121.7778 24.7387,121.7814 24.7439,121.7619
          宜蘭轉運站↓
      - id: 187802
        direction: 1
        headsign: 宜蘭→南港→圓山 | Yilan→Nangang→Yuanshan
        minutes: 85
        trips: { daily: 06:40-22:40/60 }
        stops: |
          宜蘭轉運站↑ 24.7437,121.7615 24.7374,121.7819 24.7593,121.7781 壯圍↑ 24.859,121.789
          24.993,121.654 捷運南港展覽館站(南港路)↓ 25.0545,121.6075 南港轉運站東站↓
          25.0515,121.5955 石潭公園(成功)↓ 25.065,121.591 25.07,121.576 25.073,121.532
          25.079,121.513 25.072,121.514 25.075,121.52 圓山轉運站(玉門)↓
      - id: 1878B1
        direction: 0
        name: 1878B
        headsign: 南港→宜蘭 | Nangang→Yilan
        minutes: 55
        trips: { weekdays: 06:10 07:10 08:10 17:10 }
        stops: |
          南港轉運站東站↑ 25.0531,121.6163 捷運南港展覽館站(經貿二)↑ 24.984,121.661
          24.86,121.788 壯圍↓ 24.7592,121.7778 24.7387,121.7814 24.7439,121.7619 宜蘭轉運站↓
      - id: 1878B2
        direction: 1
        name: 1878B
        headsign: 宜蘭→南港 | Yilan→Nangang
        minutes: 60
        trips: { weekdays: 09:10 17:10 18:10 19:10 }
        stops: |
          宜蘭轉運站↑ 24.7437,121.7615 24.7374,121.7819 24.7593,121.7781 壯圍↑ 24.859,121.789
          24.993,121.654 捷運南港展覽館站(南港路)↓ 25.0545,121.6075 南港轉運站東站↓

  - id: 1813
    name: 1813
    from: 臺北 | Taipei
    to: 基隆 | Keelung
    operators: [45]
    road: freeway
    fare: 57
    patterns:
      - id: 181301
        direction: 0
        headsign: 臺北→基隆 | Taipei→Keelung
        minutes: 35
        headways: regular
        stops: |
          臺北車站(東三門)↑ 25.045,121.565 25.072,121.574 25.067,121.631 25.088,121.694
          25.105,121.724 基隆轉運站↓
      - id: 181302
        direction: 1
        headsign: 基隆→臺北 | Keelung→Taipei
        minutes: 35
        headways: regular
        stops: |
          基隆轉運站↑ 25.104,121.723 25.067,121.632 25.074,121.532 臺北科技大學(忠孝)↓
          華山文創園區↓ 25.0455,121.5273 臺北車站(東三門)↓
      - id: 1813A2
        direction: 1
        name: 1813A
        headsign: 基隆→臺北[百福社區] | Keelung→Taipei(Via Baifu Community)
        minutes: 75
        trips: { weekdays: 06:30-08:30/30 }
        stops: |
          八堵火車站↑ 25.1025,121.7252 明德一路↑ 七堵農會↑ 七堵工業區↑ 25.0901,121.6969
          百六街口↑ 百福國中↑ 福二街口↑ 實踐路↑ 堵南國小↑ 25.085,121.676 25.067,121.632 潭美公園
          25.0515,121.5708 松山高中(基隆路)↓ 25.0413,121.5644 聯合報↓ 交通部觀光署↓
          捷運忠孝敦化站↓ 捷運忠孝復興站↓ 正義郵局↓ 臺北科技大學(忠孝)↓ 華山文創園區↓
          25.0455,121.5273 臺北車站(東三門)↓

  - id: 1819
    name: 1819
    from: 臺北 | Taipei
    to: 桃園機場 | Taoyuan Airport
    operators: [45]
    road: freeway
    fare: 135
    trips: { daily: 00:30 04:30-23:30/30 }
    patterns:
      - id: 181901
        direction: 0
        headsign: 臺北→臺灣桃園國際機場 | Taipei→Taiwan Taoyuan International Airport
        minutes: 45
        stops: |
          臺北轉運站↑ 25.0509,121.5063 25.0497,121.5048 25.0556,121.4938 三重運動場↑
          25.064,121.4876 三重站↑ 25.076,121.462 25.056,121.405 25.065,121.343 25.021,121.274
          25.043,121.22 25.061,121.213 桃園機場第一航廈↓ 25.0825,121.2402 25.0813,121.2389
          25.0833,121.238 25.0787,121.2321 桃園機場第二航廈↓
      - id: 181902
        direction: 1
        headsign: 臺灣桃園國際機場→臺北 | Taiwan Taoyuan International Airport→Taipei
        minutes: 55
        stops: |
          桃園機場第二航廈↑ 25.077,121.2337 桃園機場第一航廈~2↑ 25.062,121.214 25.043,121.22
          25.02,121.273 25.065,121.342 25.056,121.406 啟聰學校↓ 25.072,121.5137 25.0719,121.5186
          庫倫街口↓ 25.0628,121.5182 25.0627,121.5225 台泥大樓(馬偕醫院)↓ 國賓飯店↓
          25.0524,121.5225 25.0533,121.5176 臺北轉運站↓

  - id: 1960
    name: 1960
    from: 臺北 | Taipei
    to: 桃園機場 | Taoyuan Airport
    operators: [49]
    road: freeway
    fare: 160
    trips: { daily: 05:00-23:00/60 }
    patterns:
      - id: 196001
        direction: 0
        headsign: 臺北市→臺灣桃園國際機場 | Taipei City→Taiwan Taoyuan International Airport
        minutes: 70
        stops: |
          市府轉運站↑ 25.041,121.5684 25.0358,121.5683 台北君悅酒店↑ 25.033,121.5634
          25.0331,121.5595 25.0244,121.5525 25.0246,121.549 遠東國際飯店↑ 25.0379,121.5494
          福華飯店↑ 25.074,121.533 25.076,121.464 25.056,121.404 25.065,121.341 25.021,121.274
          25.042,121.221 25.061,121.213 桃園機場第二航廈↓ 25.077,121.2337 25.0821,121.2401
          桃園機場第一航廈↓
      - id: 196002
        direction: 1
        headsign: 臺灣桃園國際機場→臺北市 | Taiwan Taoyuan International Airport→Taipei City
        minutes: 75
        stops: |
          桃園機場第二航廈↑ 25.077,121.2337 桃園機場第一航廈~2↑ 25.061,121.213 25.043,121.22
          25.02,121.274 25.065,121.344 25.056,121.406 25.078,121.512 建國錦州街口↓
          25.0496,121.5365 25.0519,121.537 25.0518,121.544 捷運忠孝復興站↓ 福華飯店↓
          捷運科技大樓站↓ 25.0248,121.5434 25.0245,121.549 遠東國際飯店↓ 25.0334,121.549
          25.0331,121.5597 台北君悅酒店↓ 25.0359,121.5654 市府轉運站↓

  - id: 1619
    name: 1619
    from: 臺北 | Taipei
    to: 臺中 | Taichung
    operators: [34]
    road: freeway
    fare: 320
    patterns:
      - id: 161901
        direction: 0
        headsign: 臺北→臺灣大道→臺中 | Taipei→Taiwan Boulevard→Taichung
        minutes: 165
        trips: { daily: 06:00-23:00/60 }
        stops: |
          臺北轉運站↑ 25.082,121.508 25.056,121.404 25.065,121.344 中壢服務區↑ 24.903,121.159
          24.87,121.017 科技生活館 24.638,120.867 24.584,120.86 24.495,120.783 24.413,120.774
          朝馬站↓ 捷運市政府站(臺灣大道)↓ 何厝↓ 科學博物館↓ 民權路口↓ 臺中教育大學↓ 臺中州廳↓
          臺中車站(民族路口)↓ 國軍英雄館↓
      - id: 161902
        direction: 1
        headsign: 臺中→臺灣大道→臺北 | Taichung→Taiwan Boulevard→Taipei
        minutes: 175
        trips: { daily: 05:30-22:30/60 }
        stops: |
          臺中車站(大智北路)↑ 中山站↑ 24.1534,120.6666 24.1645,120.6463 24.1599,120.6433
          24.1649,120.6346 24.1692,120.636 朝馬站~2↑ 24.23,120.686 24.316,120.703 24.412,120.773
          24.496,120.784 24.585,120.861 24.638,120.867 科技生活館 24.87,121.017 24.903,121.16
          中壢服務區↓ 25.065,121.342 25.055,121.404 啟聰學校↓ 25.072,121.5137 25.0719,121.5186
          庫倫街口↓ 大同國小↓ 成淵高中↓ 臺北轉運站↓
      - id: 1619A1
        direction: 0
        name: 1619A
        headsign: 臺北→臺灣大道→臺中[臺北至朝馬班次、不停科技生活館] | Taipei→Taiwan Boulevard→Taichung(Taipei→Zhaoma、no stops Science Park Life Hub)
        minutes: 130
        trips: { weekdays: 07:30-19:30/240, weekends: 07:30-21:30/60 }
        stops: |
          臺北轉運站↑ 25.082,121.508 25.056,121.404 25.065,121.344 中壢服務區↑ 24.903,121.159
          24.867,121.014 24.766,121.001 24.667,120.885 24.571,120.853 24.495,120.784
          24.413,120.774 24.313,120.702 24.227,120.685 朝馬站↓
      - id: 1619A2
        direction: 1
        name: 1619A
        headsign: 臺中→臺灣大道→臺北[朝馬至臺北班次、不停科技生活館] | Taichung→Taiwan Boulevard→Taipei(Zhaoma→Taipei、no stops Science Park Life Hub)
        minutes: 145
        trips: { weekdays: 08:00-20:00/240, weekends: 07:00-21:00/60 }
        timed: ends
        stops: |
          朝馬站~2↑ 24.23,120.686 24.316,120.704 24.412,120.773 24.496,120.784 24.585,120.861
          24.638,120.867 24.722,120.934 24.767,121.001 24.867,121.014 24.904,121.16 中壢服務區↓
          25.065,121.342 25.055,121.404 啟聰學校↓ 25.072,121.5137 25.0719,121.5186 庫倫街口↓
          大同國小↓ 成淵高中↓ 臺北轉運站↓

  - id: 9003
    name: 9003
    from: 臺北 | Taipei
    to: 新竹 | Hsinchu
    operators: [13, 41]
    road: freeway
    fare: 160
    trips: { daily: 06:00-22:40/20 }
    patterns:
      - id: 900301
        direction: 0
        headsign: 臺北市→國道1號高速公路→新竹市 | Taipei City→National Freeway No.1→Hsinchu City
        minutes: 80
        stops: |
          臺北轉運站↑ 25.0574,121.5182 靜修高中↑ 涼州重慶路口↑ 捷運大橋頭站↑ 昌吉重慶路口↑
          民族重慶路口↑ 酒泉重慶路口↑ 25.063,121.336 24.903,121.16 24.871,121.018
          陽明交大光復路↓ 清華大學↓ 馬偕醫院↓ 二分局↓ 公園站↓ 新竹轉運站↓
      - id: 900302
        direction: 1
        headsign: 新竹市→國道1號高速公路→臺北市 | Hsinchu City→National Freeway No.1→Taipei City
        minutes: 80
        stops: |
          新竹轉運站~2↑ 24.8003,120.9756 公園站↑ 二分局↑ 馬偕醫院~2↑ 清華大學~2↑ 陽明交大光復路↑
          24.871,121.018 24.903,121.159 25.063,121.337 酒泉重慶路口~2↓ 民族重慶路口↓
          昌吉重慶路口↓ 捷運大橋頭站↓ 涼州重慶路口↓ 民生重慶路口↓ 朝陽公園(鈕釦街)↓
          25.0532,121.5176 臺北轉運站↓

  - id: 1880
    name: 1880
    from: 礁溪 | Jiaoxi
    to: 基隆 | Keelung
    operators: [45, 39]
    road: freeway
    trips: { daily: 07:00-19:00/120 }
    patterns:
      - id: 188001
        direction: 0
        headsign: 宜蘭→頭城交流道→國道5號→國道3號→國道1號基隆端→基隆火車站 | Yilan→Toucheng IC.→National Freeway No. 5→National Freeway No. 3→National Freeway No. 1 Keelung End→TRA Keelung Station
        minutes: 60
        stops: |
          礁溪轉運站↑ 白雲路(頭城交流道)↑ 24.863,121.787 25.036,121.622 汐止↓ 25.067,121.657
          25.073,121.654 25.105,121.724 基隆轉運站↓
      - id: 188002
        direction: 1
        headsign: 基隆火車站→國道1號基隆端→國道3號→國道5號→頭城交流道→宜蘭 | TRA Keelung Station→National Freeway No. 1 Keelung End→National Freeway No. 3→National Freeway No. 5→Toucheng IC.→Yilan
        minutes: 60
        stops: |
          基隆轉運站↑ 25.105,121.724 25.075,121.655 25.067,121.657 汐止↑ 25.073,121.644
          25.035,121.619 24.862,121.787 頭城交流道↓ 礁溪轉運站↓

  - id: 9189
    name: 9189
    from: 高鐵左營站 | THSR Zuoying Station
    to: 墾丁 | Kenting
    operators: [28, 29]
    road: highway
    fare: 400
    trips: { daily: 08:00-19:00/30 }
    patterns:
      - id: 918901
        direction: 0
        headsign: 高鐵左營站→台88線→小灣 | HSR Zuoying Station→Provincial Highway No.88→Xiaowan
        minutes: 140
        stops: |
          高鐵左營站↑ 22.592,120.347 22.57,120.528 22.476,120.531 22.445,120.506 22.403,120.583
          枋寮站 22.206,120.688 車城農會 22.0626,120.7156 海生館轉乘站 22.037,120.738
          22.021,120.744 恆春轉運站 21.967,120.757 南灣 21.9458,120.7824 墾丁牌樓 墾丁派出所
          小灣↓
      - id: 918902
        direction: 1
        headsign: 小灣→台88線→高鐵左營站 | Xiaowan→Provincial Highway No.88→HSR Zuoying Station
        minutes: 150
        stops: |
          小灣↑ 墾丁派出所 墾丁牌樓 21.9458,120.7824 南灣 21.967,120.757 恆春轉運站
          22.024,120.743 22.037,120.738 海生館轉乘站 22.0627,120.7156 車城農會 22.207,120.687
          枋寮站 22.403,120.583 22.445,120.506 22.475,120.531 22.571,120.528 22.592,120.347
          22.676,120.33 高鐵左營站↓

places: |
  24.75120,121.75944 宜蘭轉運站 Yilan Transfer Station
  24.76974,121.77903 壯圍 Jhuangwei
  25.03303,121.56455 捷運台北101/世貿站(信義) MRT Taipei 101 / World Trade Center Sta. (XinYi)
  25.04061,121.56463 市府轉運站 TAIPEI CITY HALL BUS STATION
  25.02664,121.54344 捷運科技大樓站 MRT Technology Building Station
  25.04866,121.51742 臺北車站(鄭州) Taipei Main Sta. (Zhengzhou)
  25.01545,121.46526 板橋客運站 Banqiao Bus Station
  25.04929,121.51714 臺北轉運站 Taipei Bus Station
  25.07235,121.52044 圓山轉運站(玉門) MRT Yuanshan Station (Yu men)
  25.06124,121.59114 石潭公園(成功) Shitan Park(Chenggong)
  25.05245,121.60852 南港轉運站東站 Nangang Bus Station(East)
  25.05617,121.61710 捷運南港展覽館站(經貿二) MRT Nangang Exhibition Center Station(Jingmao 2nd)
  25.05516,121.61752 捷運南港展覽館站(南港路) MRT Nangang Exhibition Center Station(Nangang Rd.)
  25.04793,121.51841 臺北車站(東三門) Taipei Station (East Gate)
  25.13304,121.73904 基隆轉運站 Keelung Transit Station
  25.04211,121.53445 臺北科技大學(忠孝) Nat'l Taipei U. of Technology (Zhongxiao)
  25.04395,121.52710 華山文創園區 Huashan Cultural and Creative Industries Park
  25.10807,121.72895 八堵火車站 Badu Station
  25.09869,121.71644 明德一路 Mingde 1st Rd.
  25.09739,121.71292 七堵農會 Qidu Farmer Assc.
  25.09303,121.69971 七堵工業區 Qidu Industrial Park
  25.08534,121.69828 百六街口 Bailiu Street Intersection
  25.08306,121.69889 百福國中 Baifu Junior High School
  25.08192,121.69661 福二街口 Baifu Community Farmer Assc.
  25.08364,121.69420 實踐路 Shijian Rd.
  25.08469,121.69231 堵南國小 Dunan Elementary School
  25.05966,121.58565 潭美公園 Tan-mei Park
  25.04440,121.56619 松山高中(基隆路) Songshan High School(Keelung Rd.)
  25.04128,121.56244 聯合報 United Daily News
  25.04148,121.55585 交通部觀光署 Tourism Administration, MOTC
  25.04156,121.55028 捷運忠孝敦化站 MRT Zhongxiao Dunhua Sta.
  25.04147,121.54296 捷運忠孝復興站 MRT Zhongxiao Fuxing Sta.
  25.04174,121.53895 正義郵局 Zhengyi Post Office
  25.06233,121.49203 三重運動場 Sanchong playground
  25.07009,121.49186 三重站 Sanchong Station
  25.08251,121.23782 桃園機場第一航廈 Taoyuan International Airport Terminal 1
  25.07796,121.23266 桃園機場第二航廈 Taoyuan International Airport Terminal 2
  25.08086,121.23668 桃園機場第一航廈~2 Taoyuan International Airport Terminal 1
  25.07452,121.51378 啟聰學校 Taipei School for the Hearing Impaired
  25.06993,121.51824 庫倫街口 Kulun Street Entrance
  25.06064,121.52285 台泥大樓(馬偕醫院) Taini Building(Mackay Memorial Hospital)
  25.05645,121.52263 國賓飯店 The Ambassador Hotel
  25.03557,121.56280 台北君悅酒店 Grand Hyatt Taipei
  25.02665,121.54895 遠東國際飯店 Far Eastern Plaza Hotel
  25.03731,121.54354 福華飯店 Howard Plaza
  25.06065,121.53674 建國錦州街口 Jianguo and Jinzhou Blocks
  25.00428,121.25254 中壢服務區 Zhongli Service Area
  24.77970,121.00516 科技生活館 Science Park Life Hub
  24.17036,120.63689 朝馬站 Chaoma Station
  24.16207,120.65011 捷運市政府站(臺灣大道) MRT Taichung City Hall Station(Taiwan Boulevard)
  24.16020,120.65348 何厝 Hecuo
  24.15511,120.66276 科學博物館 National Museum of Natural Science
  24.14932,120.66971 民權路口 Minquan Road Entrance
  24.14472,120.67198 臺中教育大學 National Taichung University of Education
  24.13915,120.67860 臺中州廳 Taichung Prefectural Hall
  24.13641,120.68370 臺中車站(民族路口) Taichung Station(Minzu Intersection)
  24.13994,120.68864 國軍英雄館 Taichung HERO HOUSE
  24.13748,120.68780 臺中車站(大智北路) Taichung Station(Dazhi North Road)
  24.14942,120.66975 中山站 Zhongshan Station(Ubus)
  24.16766,120.63823 朝馬站~2 Chaoma Station
  25.06498,121.51818 大同國小 Datong Elementary School
  25.06118,121.51816 成淵高中 Cheng Yuan High School
  25.05711,121.51506 靜修高中 Blessed Imelda's school
  25.06079,121.51352 涼州重慶路口 Liangzhou Chongqing Road Intersection
  25.06299,121.51358 捷運大橋頭站 MRT Daqiaotou Sta.
  25.06589,121.51375 昌吉重慶路口 Changi Chongqing Intersection
  25.06865,121.51375 民族重慶路口 Minzu Chongqing Intersection
  25.07173,121.51381 酒泉重慶路口 Jiuquan Chongqing Intersection
  24.79227,121.00287 陽明交大光復路 NYCU Guangfu Road
  24.79730,120.99636 清華大學 National Tsing Hua University
  24.79934,120.99270 馬偕醫院 Mackay Memorial Hospital
  24.80140,120.98567 二分局 Second Police District
  24.80229,120.97861 公園站 Park
  24.80160,120.97427 新竹轉運站 Hsinchu bus station
  24.80144,120.97269 新竹轉運站~2 Hsinchu bus station
  24.79987,120.99032 馬偕醫院~2 Mackay Memorial Hospital
  24.79542,120.99838 清華大學~2 National Tsing Hua University
  25.07336,121.51373 酒泉重慶路口~2 Jiuquan Chongqing Intersection
  25.05722,121.51366 民生重慶路口 Minsheng Chongqing Intersection
  25.05574,121.51385 朝陽公園(鈕釦街) Zhaoyang Park(Button St.)
  24.83091,121.77793 礁溪轉運站 Jiaosi Transfer Station
  24.83688,121.78688 白雲路(頭城交流道) Baiyun Rd.(Toucheng Interchange)
  25.06914,121.66208 汐止 Xizhi
  24.83665,121.78559 頭城交流道 Toucheng Interchange
  22.68699,120.30873 高鐵左營站 HSR Zuoying Station
  22.36699,120.59445 枋寮站 Fangliao Station
  22.07195,120.71395 車城農會 Checheng
  22.05315,120.72212 海生館轉乘站 National Museum of Marine Biology & Aquarium trans
  22.00265,120.74503 恆春轉運站 Hengchun Bus Station
  21.96034,120.76436 南灣 Nanwan
  21.94584,120.79449 墾丁牌樓 Kending Arch
  21.94472,120.80010 墾丁派出所 Kending Police Substation
  21.94122,120.80619 小灣 Xiaowan
