operators:
  209:
    name: 連江縣公車 | City Bus and Ferry Management Office, Lienchiang County

routes:
  - id: 17
    name: 海線介壽發(17:40) | Coast Jieshou departure (17:40)
    operators: [209]
    trips: { daily: 17:40 }
    patterns:
      - id: 17
        direction: 0
        stops: |
          介壽 縣政府 酒廠 縣立醫院 福澳嶺 福澳 三槍堡 清水村 勝利堡 珠螺 文化中心-往四維
          科蹄澳-進四維 芙蓉澳-進四維 四維 芙蓉澳 科蹄澳 文化中心 馬港

  - id: 21041
    name: 北竿路線公車 | Beigan
    operators: [209]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 21041
        direction: 0
        stops: |
          塘岐_往莒光堡 莒光堡 橋仔_山線加遶 莒光堡_山線加遶 塘岐_往后澳 后澳 塘岐 衛生所 軍醫院
          碧園 加油站 上村 中山國中_山線加遶 芹壁_山線加遶 橋仔 開心農場 芹壁 中山國中 板里水庫
          板里 中澳口 白沙
      - id: 21041
        direction: 1
        stops: |
          白沙 中澳口 板里 板里水庫 中山國中 芹壁 開心農場 橋仔 莒光堡 芹壁_山線加遶
          中山國中_山線加遶 上村 加油站 碧園 軍醫院 午沙 軍醫院_出午沙 衛生所~2 后澳~2
          莒光堡_山線加遶 橋仔_山線加遶 塘岐

places: |
  26.15550,119.95184 介壽 Jieshou
  26.15762,119.95239 縣政府 County
  26.16083,119.95181 酒廠 Winery
  26.16040,119.94915 縣立醫院 Prefectural Hospital
  26.15953,119.94757 福澳嶺 Australia Fu Ling
  26.15752,119.94360 福澳 Fu Australia
  26.15485,119.93968 三槍堡 Three Gun Fort
  26.15318,119.93769 清水村 Shimizu village
  26.15853,119.93459 勝利堡 Shengli Fort
  26.15801,119.93022 珠螺 Chu Lo
  26.15986,119.92025 文化中心-往四維 cultural Center
  26.16306,119.91829 科蹄澳-進四維 Section hoof Australia
  26.16811,119.92040 芙蓉澳-進四維 Hibiscus Australia
  26.17008,119.91868 四維 Siwei
  26.16811,119.92040 芙蓉澳 Hibiscus Australia
  26.16306,119.91829 科蹄澳 Section hoof Australia
  26.15986,119.92025 文化中心 cultural Center
  26.15898,119.91853 馬港 Hong Kong Horse
  26.22394,119.99904 塘岐_往莒光堡 Tangqi
  26.23045,119.99521 莒光堡 Juguang Fort
  26.23494,119.99384 橋仔_山線加遶 CIAO ZIH
  26.23045,119.99521 莒光堡_山線加遶 JU GUANG BAO
  26.22394,119.99904 塘岐_往后澳 Tangqi
  26.22326,120.00637 后澳 HOU AO
  26.22394,119.99904 塘岐 Tangqi
  26.22299,119.99619 衛生所 Health Center
  26.22079,119.99206 軍醫院 Military hospital
  26.22049,119.99009 碧園 Biyuan
  26.22098,119.98525 加油站 Gas station
  26.22158,119.98392 上村 SHANG CUN
  26.22453,119.98012 中山國中_山線加遶 Zhongshan Junior
  26.22473,119.98267 芹壁_山線加遶 CIN BI
  26.23494,119.99384 橋仔 CIAO ZIH
  26.23250,119.99229 開心農場 happy farm
  26.22473,119.98267 芹壁 CIN BI
  26.22453,119.98012 中山國中 Zhongshan Junior
  26.22021,119.97461 板里水庫 Banli Reservoir
  26.21651,119.97443 板里 Banli
  26.21313,119.97205 中澳口 Zhong aokou Bay
  26.20614,119.96925 白沙 baisha
  26.21885,119.98918 午沙 Wusha
  26.22079,119.99206 軍醫院_出午沙 Military hospital
  26.22079,119.99206 衛生所~2 Health Center
  26.22299,119.99619 后澳~2 HOU AO
